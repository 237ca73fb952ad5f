import { useColors } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { radius, TARGET, textSizes } from '@/theme/metrics';
import { fingerDown, fingerUp } from '../buttons/finger';
import { isStrayTap } from '../buttons/strayTap';
import { cssClass } from '../layout/cssClass.web';
import { useStepping, type StepButtonProps } from './useStepping';

/** A plain button, since Pressables were the largest cost of opening a frame. */
export function StepButton({ sign, label, onStep }: StepButtonProps) {
  const colors = useColors();
  const { held, hold, release, press } = useStepping(onStep);

  function lift() {
    if (held) fingerUp(label);
    release();
  }

  return (
    <button
      aria-label={label}
      onPointerDown={() => {
        fingerDown();
        hold();
      }}
      onPointerUp={lift}
      onPointerLeave={lift}
      onClick={(click) => isStrayTap(label, click) || press()}
      onContextMenu={(longPress) => longPress.preventDefault()}
      className={BUTTON}
      style={{ color: colors.text, backgroundColor: held ? colors.selected : colors.none }}
    >
      {sign}
    </button>
  );
}

const BUTTON = cssClass({
  flex: 'none',
  width: TARGET,
  height: TARGET,
  border: 0,
  borderRadius: radius.md,
  fontFamily: fonts.bold.fontFamily,
  fontSize: textSizes.title.fontSize,
  cursor: 'pointer',
  touchAction: 'manipulation',
  WebkitUserSelect: 'none',
});
