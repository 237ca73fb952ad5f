import { fonts } from '@/theme/fonts';
import { radius, textSizes } from '@/theme/metrics';
import { cssClass } from '../layout/cssClass.web';
import { StepButton } from './StepButton';
import { useNumberField, type NumberFieldProps } from './useNumberField';

/** A speed needs a minus sign, which the number keypads lack. */
const KEYPADS = { milliseconds: 'decimal', degrees: 'numeric', percent: 'text' } as const;

/** Plain elements, which cost far less than React Native's when a sheet opens with 13 fields. */
export function NumberField(props: NumberFieldProps) {
  const { label, text, unit, onType, onFinish } = props;
  const { colors, box, unitText, less, more } = useNumberField(props);
  return (
    <div className={classes.box} style={box}>
      <StepButton {...less} />
      <input
        aria-label={label}
        value={text}
        inputMode={KEYPADS[unit]}
        enterKeyHint="done"
        autoComplete="off"
        onFocus={({ target }) => target.select()}
        onChange={({ target }) => onType(target.value)}
        onKeyDown={({ key, nativeEvent, currentTarget }) => {
          if (key === 'Enter' && !nativeEvent.isComposing) currentTarget.blur();
        }}
        onBlur={onFinish}
        className={classes.input}
        style={{ color: colors.text }}
      />
      <span className={classes.unit} style={{ color: colors.secondary }}>
        {unitText}
      </span>
      <StepButton {...more} />
    </div>
  );
}

const { fontSize } = textSizes.body;

const classes = {
  box: cssClass({
    display: 'flex',
    flex: 'none',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 1,
    borderRadius: radius.md,
  }),
  input: cssClass({
    flex: '1',
    width: 0,
    paddingInline: 2,
    border: 0,
    background: 'none',
    fontFamily: fonts.bold.fontFamily,
    fontSize,
    fontVariantNumeric: 'tabular-nums',
    textAlign: 'right',
  }),
  unit: cssClass({
    alignSelf: 'center',
    minWidth: 16,
    fontFamily: fonts.regular.fontFamily,
    fontSize,
  }),
};
