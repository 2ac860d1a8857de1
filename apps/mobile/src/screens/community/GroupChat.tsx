import { MAX_MESSAGE_LENGTH, type ChatMessage } from '@farm/domain/community/chat';
import { useEffect, useMemo, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Banner, OfflineBanner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SignInBanner } from '@/components/SignInBanner';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { ChatRoom } from '@/services/chat/chatRoom';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { useAccount, useOnline, useToken } from '@/store/store';
import { Composer } from './Composer';

function Bubble({ message }: { message: ChatMessage }): ReactElement {
  const formats = useFormats();
  const isMine = useAccount().profile.id === message.authorId;
  return (
    <View
      testID="message"
      className={`mx-4 mb-2 max-w-[80%] rounded-2xl px-3.5 py-2 ${isMine ? 'self-end rounded-br-sm bg-accent-tint' : 'self-start rounded-bl-sm bg-field'}`}
    >
      {!isMine && (
        <Text variant="label" color="accent-text" numberOfLines={1} className="font-semibold">
          {message.authorName}
        </Text>
      )}
      <Text selectable>{message.text}</Text>
      <Text variant="caption" className="text-right">
        {formats.day(message.sentAt)} · {formats.time(message.sentAt)}
      </Text>
    </View>
  );
}

export function GroupChat({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const token = useToken();
  const online = useOnline();
  const room = useMemo(() => new ChatRoom(email, token, groupId), [email, token, groupId]);
  const { messages, connection, failure } = useSyncExternalStore(room.subscribe, () => room.state);
  const newestFirst = useMemo(() => [...(messages ?? [])].reverse(), [messages]);
  const list = useRef<FlatList<ChatMessage>>(null);

  useEffect(() => void room.showKept(), [room]);
  useEffect(() => {
    // A socket takes long to notice that its network has gone; the phone knows sooner.
    if (!online) return undefined;
    room.connect();
    return () => room.disconnect();
  }, [room, online]);

  const cutOff = !online || connection === 'lost';
  return (
    <View className="flex-1">
      {cutOff && (
        <View className="px-4 pb-2">
          {!token ? (
            <SignInBanner />
          ) : failure && online ? (
            <Banner tone="caution" icon="cloud-alert-outline" title={failure.message} />
          ) : (
            <OfflineBanner detail={t('chat.offline')} />
          )}
        </View>
      )}
      {newestFirst.length > 0 ? (
        <FlatList
          ref={list}
          inverted
          data={newestFirst}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => <Bubble message={item} />}
          onEndReached={() => void room.loadOlder()}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <View className="flex-1 overflow-hidden px-4">
          {messages ? (
            <EmptyState icon="forum-outline" message={t('chat.empty')} />
          ) : (
            !cutOff && <ListSkeleton />
          )}
        </View>
      )}
      <View className="px-4 pb-3 pt-2">
        <Composer
          name={`chat:${groupId}`}
          label={t('chat.message')}
          maxLength={MAX_MESSAGE_LENGTH}
          disabled={connection !== 'live'}
          onSend={(id, text) => {
            list.current?.scrollToOffset({ offset: 0, animated: false });
            return room.send(id, text);
          }}
        />
      </View>
    </View>
  );
}
