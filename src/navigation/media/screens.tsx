import { PdfScreen } from '../../screens/media/PdfScreen';
import { PhotoScreen } from '../../screens/media/PhotoScreen';
import { Stack } from '../Stack';

export const mediaScreens = (
  <Stack.Group>
    {/* The swipe back would compete with dragging a zoomed photo. */}
    <Stack.Screen
      name="Photo"
      component={PhotoScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="Pdf" component={PdfScreen} />
  </Stack.Group>
);
