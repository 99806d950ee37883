import type { IconName } from '../../components/Icon';
import { colors } from '../../components/theme';
import type { InstalledApp } from '../../logic/breaks/ports';
import { SYSTEM_SETTINGS } from '../simulatedDevice';

export const CHAT = 'org.example.chat';

export const PHONE_APPS: (InstalledApp & { icon: IconName; color: string })[] = [
  { packageId: 'com.instagram.android', label: 'Reels', icon: 'film', color: '#C79BF2' },
  { packageId: 'com.google.android.youtube', label: 'Shorts', icon: 'play', color: colors.dangerOnGround },
  { packageId: 'com.zhiliaoapp.musically', label: 'TikTok', icon: 'musical-note', color: colors.teal },
  { packageId: CHAT, label: 'Chat', icon: 'chatbubbles', color: '#8FD694' },
  { packageId: SYSTEM_SETTINGS, label: 'Phone settings', icon: 'settings', color: colors.mutedOnGround },
];
