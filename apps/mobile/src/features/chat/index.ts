export { startChats } from './chat-session';
export { ChatScreen } from './ChatScreen';
export { MessagesScreen } from './MessagesScreen';
export { useUnreadCount } from './unread';
