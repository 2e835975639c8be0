import { Row } from '@/components/Stack';
import { SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** The foot of a panel, where a thumb finds its main action. */
export function ActionBar(props) {
  return <Row style={useStyles().bar} {...props} />;
}

const useStyles = themed((colors) => ({
  bar: {
    paddingVertical: 6,
    paddingHorizontal: SPACE.medium,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
