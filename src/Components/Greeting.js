import Sunrise from 'lucide-react-native/icons/sunrise';
import { View } from 'react-native';
import { font, space, useTheme } from '../Theme/index.js';
import { GradientCard } from './GradientCard.js';
import { Text } from './Text.js';

/** Held to a share of the window's width, so that its words stay whole in a wide font. */
const HEADLINE = font(26, 1.2, 0.15);

/**
 * The picture and promise that greet someone new.
 * @param {{ headline: string, message: string, style?: import('react-native').ViewStyle }} props
 */
export function Greeting({ headline, message, style }) {
  const { colors } = useTheme();
  return (
    <GradientCard style={[{ gap: space.sm, justifyContent: 'center' }, style]}>
      <View aria-hidden>
        <Sunrise size={56} strokeWidth={1.5} color={colors.gold} />
      </View>
      <Text
        variant="title"
        level={2}
        align="center"
        style={[HEADLINE, { color: colors.onCounter }]}
      >
        {headline}
      </Text>
      <Text align="center" style={{ color: colors.onCounterMuted }}>
        {message}
      </Text>
    </GradientCard>
  );
}
