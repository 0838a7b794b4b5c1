import { size, useTheme } from '../../Theme/index.js';

/** @type {typeof import('./Slider.js').Slider} */
export const Slider = ({ label, min, max, value, onChange, described }) => {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuenow={value}
      min={min}
      max={max}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ width: '100%', height: size.touch, margin: 0, accentColor: colors.primary }}
      {...described}
    />
  );
};
