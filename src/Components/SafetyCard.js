import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { callUrl } from '#core/help/line.js';
import { help } from '../Strings/help.js';
import { Banner } from './Banner.js';
import { Link } from './Link.js';
import { Text } from './Text.js';

/**
 * @param {{
 *   title: string,
 *   message: string,
 *   points: string[],
 *   region: import('#core/help/line.js').Region | null,
 * }} props
 */
export function SafetyCard({ title, message, points, region }) {
  return (
    <Banner tone="care" icon={HeartPulse} title={title} message={message}>
      {points.map((point) => (
        <Text key={point} variant="small" bold>
          {point}
        </Text>
      ))}
      {region && (
        <Link
          small
          title={help.emergencyIn(region.emergency, region.name)}
          url={callUrl(region.emergency)}
        />
      )}
    </Banner>
  );
}
