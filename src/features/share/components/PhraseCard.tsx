import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { useGlowStyle } from '@/components/useGlowStyle';
import { BRAND_GRADIENT } from '@/constants/tokens';
import { createItemLink } from '@/utils/itemLink';
import { countCharacters } from '@/utils/text';

import { QrCode } from './QrCode';

const LONG_PHRASE_LENGTH = 40;
/** A longer link needs a larger code to keep its modules wide enough for a camera. */
const LONG_LINK_LENGTH = 150;
/** Above this length a code that fits a phone is too dense to scan reliably. */
const MAX_QR_LINK_LENGTH = 600;
const WORD_STAGGER_MS = 70;

const styles = StyleSheet.create({
  gradient: { alignItems: 'center', gap: 18, borderRadius: 28, padding: 22 },
  word: { maxWidth: '100%' },
});

interface PhraseCardProps {
  phrase: string;
  title: string;
  isAnimated: boolean;
  isCompact: boolean;
}

/** Sets four words, the length of a suggested phrase, in two pairs instead of three and one. */
function splitIntoLines(phrase: string): string[][] {
  const words = phrase.split(' ');
  return words.length === 4 ? [words.slice(0, 2), words.slice(2)] : [words];
}

export function PhraseCard({
  phrase,
  title,
  isAnimated,
  isCompact,
}: PhraseCardProps): ReactElement {
  const { t } = useTranslation();
  const glowStyle = useGlowStyle();
  const link = createItemLink(phrase);
  const wordVariant =
    isCompact || countCharacters(phrase) > LONG_PHRASE_LENGTH ? 'heading' : 'title';

  function renderWord(word: string, index: number): ReactElement {
    return (
      <Animated.View
        key={index}
        entering={isAnimated ? FadeInDown.delay((index + 3) * WORD_STAGGER_MS) : undefined}
        style={styles.word}
      >
        <View className="rounded-2xl bg-black/20 px-4 py-1.5">
          <Text variant={wordVariant} color="onFill" className="text-center">
            {word}
          </Text>
        </View>
      </Animated.View>
    );
  }

  return (
    <View className="rounded-[28px]" style={glowStyle}>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        <View
          accessible
          role="group"
          aria-label={t('share.phraseLabel', { phrase })}
          className="w-full gap-2"
        >
          {splitIntoLines(phrase).map((words, lineIndex) => (
            <View key={lineIndex} className="flex-row flex-wrap justify-center gap-2">
              {words.map((word, index) => renderWord(word, lineIndex * words.length + index))}
            </View>
          ))}
        </View>
        {link.length <= MAX_QR_LINK_LENGTH && (
          <View
            accessible
            role="img"
            aria-label={t('share.qrLabel')}
            className="rounded-[20px] bg-onFill p-4"
          >
            <QrCode value={link} size={link.length > LONG_LINK_LENGTH ? 196 : 140} />
          </View>
        )}
        <Text variant="rowStrong" color="onFill" className="max-w-full text-center">
          {title}
        </Text>
      </LinearGradient>
    </View>
  );
}
