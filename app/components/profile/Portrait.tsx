import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import type { Member } from '@/model/member/member';
import { getInitials } from '@/model/member/nameMatching';
import { createStyleHook } from '@/theme/theme';

interface Props {
  person: Pick<Member, 'displayName' | 'thumbnailUrl'>;
  size: number;
}

/** The initials lie under the photo, so they show while it loads and if it fails. */
export function Portrait({ person: { displayName, thumbnailUrl }, size }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 6 }]}>
      <AppText
        variant="cardTitle"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size / 2.8, lineHeight: size / 2 }}
      >
        {getInitials(displayName)}
      </AppText>
      {thumbnailUrl && (
        <Image source={thumbnailUrl} recyclingKey={thumbnailUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
