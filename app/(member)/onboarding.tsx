export default function OnboardingRoute(): null {
  return null;
}
