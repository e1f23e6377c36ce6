import { createContext, use, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { joinPhrases } from './phrases';
import { themed, type Colour } from './theme';

/** `scale` is the app's own text size. The system's font scale applies on top of it. */
export const TypographyContext = createContext({ language: 'en', scale: 1 });

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

const INTERFACE = StyleSheet.create({
  display: { fontSize: 44, lineHeight: 52, fontWeight: '800', ...tabular },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '800', ...tabular },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700', ...tabular },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '700', ...tabular },
  item: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 16, lineHeight: 27 },
  note: { fontSize: 14, lineHeight: 21, ...tabular },
  tag: { fontSize: 13, lineHeight: 17, fontWeight: '700', ...tabular },
  small: { fontSize: 12, lineHeight: 15, fontWeight: '700', ...tabular },
  fine: { fontSize: 12, lineHeight: 14, fontWeight: '500' },
});

/** The text of questions and explanations: always Japanese, and scaled by the text size. */
const STUDY = {
  stem: { fontSize: 17, fontWeight: '500' },
  point: { fontSize: 17, fontWeight: '700' },
  answer: { fontSize: 16, fontWeight: '700' },
  reading: { fontSize: 16, fontWeight: '400' },
} as const;
const STUDY_LINE_HEIGHT = 1.7;

export type TextVariant = keyof typeof INTERFACE | keyof typeof STUDY;

const isStudy = (variant: TextVariant): variant is keyof typeof STUDY => variant in STUDY;

function sizeOf(variant: TextVariant, scale: number): TextStyle {
  if (!isStudy(variant)) return INTERFACE[variant];
  const fontSize = STUDY[variant].fontSize * scale;
  return { ...STUDY[variant], fontSize, lineHeight: Math.round(fontSize * STUDY_LINE_HEIGHT) };
}

const styles = StyleSheet.create({
  // On a device in another language, iOS might otherwise draw kanji in their Chinese forms.
  japanese: Platform.select({ ios: { fontFamily: 'Hiragino Sans' }, default: {} }),
  any: Platform.select<object>({
    web: {
      fontFamily: '"Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif',
      lineBreak: 'strict',
    },
    default: {},
  }),
  phrased: Platform.select<object>({ web: { wordBreak: 'auto-phrase' }, default: {} }),
});

const useColours = themed(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Record<
      Colour,
      TextStyle
    >,
);

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: Colour;
  /** For Japanese set in an interface variant, such as a topic's name. */
  japanese?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  japanese,
  level,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const { language, scale } = use(TypographyContext);
  const colours = useColours();
  const lang = japanese || isStudy(variant) ? 'ja' : language;
  const phrased = lang === 'ja' && !isStudy(variant) && variant !== 'body';
  const joined = phrased && Platform.OS !== 'web' && typeof children === 'string';
  return (
    <NativeText
      accessibilityLanguage={lang}
      {...(lang !== language && { lang })}
      aria-label={joined ? children : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        styles.any,
        lang === 'ja' && styles.japanese,
        phrased && styles.phrased,
        sizeOf(variant, scale),
        colours[colour],
        style,
      ]}
      {...rest}
    >
      {joined ? joinPhrases(children) : children}
    </NativeText>
  );
}
