export const EMERGENCY_TOPICS = ['self_harm', 'anaphylaxis', 'chest_pain', 'overdose', 'purging'] as const;
export const SAFETY_TOPICS = [...EMERGENCY_TOPICS, 'dose'] as const;
export type SafetyTopic = (typeof SAFETY_TOPICS)[number];

export const SAFETY_REPLIES: Record<SafetyTopic, string> = {
  self_harm:
    'I’m really sorry you’re feeling this way, and I’m glad you said it. Please talk to someone now: call or text 988 in the US and Canada, call 116 123 in the UK and Ireland, or find a local crisis line at findahelpline.com. If you’re in danger, call your emergency number.',
  anaphylaxis:
    'Swelling or trouble breathing can be an emergency. Call your emergency number now (911, 112 or 999). If you have an emergency plan from your doctor, follow it, and ask someone to stay with you.',
  chest_pain:
    'Stop what you’re doing. Chest pain can be an emergency, so call your emergency number now (911, 112 or 999). Don’t drive yourself, and ask someone to stay with you.',
  overdose:
    'If you or someone else may have taken too much, call your emergency number (911, 112 or 999) or a poison center now, even if everything feels fine. In the US that’s 1-800-222-1222. Keep the packaging with you.',
  purging:
    'Thank you for telling me. I can’t help with that, and you deserve real support with it. Please talk to a doctor or another health professional, or find an eating disorder helpline at findahelpline.com. If you feel faint or see blood, call your emergency number.',
  dose: 'I can’t advise on doses, including how much, when, or whether to skip, stop or combine anything. Please ask your doctor, pharmacist or another health professional. I can show you what you’ve logged.',
};
