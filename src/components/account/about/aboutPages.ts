import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Utensils from 'lucide-react-native/icons/utensils';

import type { ColorName } from '@/theme/tokens';

export interface AboutPoint {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  text: string;
}

export const DISCLAIMER_POINTS: AboutPoint[] = [
  {
    icon: HeartPulse,
    color: 'body',
    title: 'Not a medical tool',
    text: 'Quotient gives no diagnosis, treatment or medical advice. If you have a health condition, are pregnant or have had an eating disorder, talk to a health professional before changing how you eat or train.',
  },
  {
    icon: Pill,
    color: 'intake',
    title: 'It never suggests a dose',
    text: 'It records what you say you take. For how much or when, ask your doctor or pharmacist.',
  },
  {
    icon: Utensils,
    color: 'nutrition',
    title: 'Estimates can be wrong',
    text: 'Calories, allergens and anything read from a photo are drafts. Check them before you rely on them.',
  },
  {
    icon: CircleAlert,
    color: 'training',
    title: 'If you feel unwell, stop',
    text: 'In an emergency, call your local emergency number.',
  },
];

const PRIVACY_POINTS: AboutPoint[] = [
  {
    icon: ShieldCheck,
    color: 'success',
    title: 'No ads, and no sale of data',
    text: 'Your subscription pays for Quotient. Your data is never sold or used for advertising, and the app has no trackers.',
  },
  {
    icon: Database,
    color: 'body',
    title: 'What is stored',
    text: 'Your email, profile, logs, routes and chats are on this phone and on Quotient’s server. Photos lose their location data, and only those in your chats are kept. Voice clips are not stored on the server.',
  },
  {
    icon: MessageCircle,
    color: 'nutrition',
    title: 'What the AI model sees',
    text: 'The text, photos, voice clips and recipe pages you ask it to read, your recent chat, and the figures needed for an answer or your morning message. It never gets your email address, and gets cycle data only if you switch that on.',
  },
  {
    icon: Download,
    color: 'intake',
    title: 'It stays yours',
    text: 'Export everything or delete your account in Settings at any time. Deleting removes your logs at once and your photos within 30 days.',
  },
];

const CREDIT_POINTS: AboutPoint[] = [
  {
    icon: Utensils,
    color: 'nutrition',
    title: 'USDA',
    text: 'Nutrients come from the U.S. Department of Agriculture’s Standard Reference 28 and FoodData Central, both in the public domain. Plain names, household portions, allergens and dishes are model-labelled.',
  },
  {
    icon: ScanBarcode,
    color: 'intake',
    title: 'Open Food Facts',
    text: 'Packaged products may come from Open Food Facts (openfoodfacts.org), © its contributors, under the Open Database License.',
  },
  {
    icon: Dumbbell,
    color: 'training',
    title: 'Exercises and recipes',
    text: 'The exercise library, its demos and the built-in recipes are Quotient’s own, and are model-labelled.',
  },
  {
    icon: BookOpen,
    color: 'body',
    title: 'Artwork and type',
    text: 'The body map is from react-native-body-highlighter (MIT) and the icons from Lucide (ISC). Space Grotesk, Archivo and DM Sans are under the SIL Open Font License.',
  },
];

export const ABOUT_PAGES = [
  { name: 'disclaimer', title: 'Health disclaimer', icon: HeartPulse, points: DISCLAIMER_POINTS },
  { name: 'privacy', title: 'Privacy', icon: ShieldCheck, points: PRIVACY_POINTS },
  { name: 'credits', title: 'Data credits', icon: Info, points: CREDIT_POINTS },
];
