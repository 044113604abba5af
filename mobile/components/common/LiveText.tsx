import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** A browser reads out a changed alert or status by itself; a tablet's screen reader must be told. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

type Props = ComponentProps<typeof Text> & { role: 'alert' | 'status'; children: string };

/** Text that a screen reader says when it appears or changes. */
export function LiveText(props: Props) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
