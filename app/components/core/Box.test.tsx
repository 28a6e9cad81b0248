import {Box} from '@skyperch/app/components/core';
import {COLORS} from '@skyperch/app/theme/colors';
import {render, screen} from '@testing-library/react-native';

test('layout props become a style that overrides the given one', () => {
  render(<Box testID="box" px={16} bg="surface" radius="card" height={undefined} style={{paddingHorizontal: 4, height: 10}} />);

  expect(screen.getByTestId('box')).toHaveStyle({paddingHorizontal: 16, backgroundColor: COLORS.surface, borderRadius: 10, height: 10});
  expect(screen.getByTestId('box')).not.toHaveProp('px');
});
