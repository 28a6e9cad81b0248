import {launchApp} from '@skyperch/dev-app/testing/launchApp';
import {screen, userEvent} from '@testing-library/react-native';

test.each(['Favorites', 'Tools', 'Account'])('the %s tab opens', async title => {
  await launchApp();
  await userEvent.press(screen.getByLabelText(title));

  expect(await screen.findByRole('heading', {name: title})).toBeVisible();
});
