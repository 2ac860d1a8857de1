import { newPostSchema, type NewPost } from '@farm/domain/community/posts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/photos/PhotoField';
import { Screen } from '@/components/Screen';
import { SignInBanner } from '@/components/SignInBanner';
import { showToast } from '@/services/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { newId } from '@/services/ids';
import { photoFiles } from '@/services/photos/photoFiles';
import { postPosition } from '@/services/postPosition';
import { usePublishPostMutation } from '@/store/communityApi';
import { useAccount, useOnline, useToken } from '@/store/store';
import { AudienceField } from '@/components/community/AudienceField';
import { LinkedEntryField } from './LinkedEntryField';
import { uploadPhotos } from './uploadPhotos';

type TypedPost = Pick<NewPost, 'id' | 'text' | 'groupId' | 'photoKeys' | 'interventionId'>;

const postFormSchema = z.custom<TypedPost>().pipe(newPostSchema as z.ZodType<NewPost, TypedPost>);

const contentOf = (post: TypedPost): string =>
  JSON.stringify([post.text, post.groupId, post.photoKeys, post.interventionId]);

export function NewPostScreen({ navigation, route }: ScreenProps<'NewPost'>): ReactElement {
  const groupId = route.params?.groupId ?? null;
  const { t } = useTranslation();
  const { email, profile } = useAccount();
  const token = useToken();
  const online = useOnline();
  const [publishPost] = usePublishPostMutation();
  // Sought while the grower writes, because a fix can take seconds.
  const [position] = useState(() => postPosition(profile));

  const dropPhotos = (keys: string[]): void =>
    keys.forEach((key) => void photoFiles.remove(email, key).catch(() => undefined));
  const draftName = `post:${groupId ?? 'feed'}`;
  const form = useDraftForm<TypedPost, NewPost>({
    name: draftName,
    schema: postFormSchema,
    start: () => ({ id: newId(), text: '', groupId, photoKeys: [], interventionId: null }),
    onDiscard: ({ photoKeys }) => dropPhotos(photoKeys),
  });
  const photos = usePhotoPicker(form, draftName);
  const choosePhotos = (keys: string[]): void => {
    dropPhotos(form.values.photoKeys.filter((key) => !keys.includes(key)));
    form.field('photoKeys').onChange(keys);
  };

  const publish = form.handleSubmit(async (post) => {
    const problem = await uploadPhotos(email, post.photoKeys, token);
    if (problem) return showToast(problem, { failed: true });
    const { data, error } = await publishPost({ ...post, ...(await position) });
    if (error) return form.showFailure(error);
    if (contentOf(data) !== contentOf(post)) {
      // An earlier try went through though its reply was lost, and the draft has changed since.
      form.setValue('id', newId());
      return showToast(t('feed.publishedEarlier'), { failed: true });
    }
    form.close();
    dropPhotos(post.photoKeys);
    showToast(t('feed.published'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('feed.newPost')}
      offline={{ detail: t('feed.offlinePosting') }}
      footer={
        <Button
          label={t('feed.publish')}
          busy={photos.isAwaited || form.formState.isSubmitting}
          disabled={!online}
          onPress={async () => (await photos.settled()) && publish()}
        />
      }
    >
      <SignInBanner />
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <TextField label={t('feed.text')} {...form.input('text')} multiline />
      <AudienceField {...form.field('groupId')} />
      <PhotoField {...form.field('photoKeys')} onChange={choosePhotos} picker={photos} />
      <LinkedEntryField {...form.field('interventionId')} />
    </Screen>
  );
}
