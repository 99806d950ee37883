import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; color: string; size?: number };

export default function Icon({ name, color, size = 24 }: Props): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
