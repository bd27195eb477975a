import type { DemoConversation } from '../demoTypes.ts';

export const CONVERSATION: DemoConversation = {
  contactName: 'Marta',
  messages: [
    { direction: 'sent', text: 'We land on Friday at six. How do we get into the cabin?' },
    { direction: 'received', text: 'The key is in the box behind the blue gate' },
    { direction: 'received', text: 'Door code 4821' },
    { direction: 'sent', text: 'And the wifi?' },
    { direction: 'received', text: 'The network is Pinewood and the password is slowmornings' },
    { direction: 'sent', text: 'Perfect, thank you!' },
    { direction: 'received', text: 'Bring warm socks. The stove takes an hour to get going' },
  ],
};
