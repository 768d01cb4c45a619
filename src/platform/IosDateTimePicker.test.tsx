import {fireEvent, render, screen} from '@testing-library/react-native';
import {IosDateTimePicker} from './IosDateTimePicker';

test('passes the native timestamp to onChange in whole epoch milliseconds', async () => {
  const handleChange = jest.fn();
  await render(<IosDateTimePicker label="Started" mode="datetime" value={0} onChange={handleChange} />);

  await fireEvent(screen.getByLabelText('Started'), 'change', {
    nativeEvent: {timestamp: 1_799_067_600_000.25},
  });

  expect(handleChange).toHaveBeenCalledWith(1_799_067_600_000);
});
