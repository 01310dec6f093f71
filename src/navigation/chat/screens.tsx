import { ChatScreen } from '../../screens/chat/ChatScreen';
import { ChatsScreen } from '../../screens/chat/ChatsScreen';
import { FaultCodeScreen } from '../../screens/chat/FaultCodeScreen';
import { SymptomGuideScreen } from '../../screens/chat/SymptomGuideScreen';
import { Stack } from '../Stack';

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="Chats" component={ChatsScreen} />
    {/* `getId` gives each chat its own screen, so that no state carries over from another chat. */}
    <Stack.Screen
      name="Chat"
      component={ChatScreen}
      getId={({ params }) => params?.chatId ?? JSON.stringify(params ?? {})}
    />
    <Stack.Screen name="FaultCode" component={FaultCodeScreen} />
    <Stack.Screen name="SymptomGuide" component={SymptomGuideScreen} />
  </Stack.Group>
);
