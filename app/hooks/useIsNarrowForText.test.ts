import {useIsNarrowForText} from '@skyperch/app/hooks/useIsNarrowForText';
import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

test.each([
  {width: 360, fontScale: 1, expected: false},
  {width: 360, fontScale: 1.6, expected: true},
  {width: 1024, fontScale: 3.5, expected: false},
])('is $expected at a width of $width and a font scale of $fontScale', ({width, fontScale, expected}) => {
  Dimensions.set({window: {width, height: 800, scale: 2, fontScale}});

  expect(renderHook(useIsNarrowForText).result.current).toBe(expected);
});
