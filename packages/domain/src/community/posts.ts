import { z } from 'zod';
import { roundDegrees } from '../coordinates';
import { distinctIds, id, latitude, longitude, optional, text } from '../input/fields';
import { report } from '../input/problems';
import { derivedId } from '../logbook/derivedId';
import { INTERVENTION_TYPES, UNITS } from '../logbook/interventionTypes';
import { MAX_PHOTOS } from '../logbook/records';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
/** How far the feed looks for neighbours, and the map's widest radius. */
export const NEARBY_KM = 50;

export const newPostSchema = z
  .object({
    /** Sending the same id again answers with the first post. */
    id: id.optional(),
    text: text(0, MAX_POST_LENGTH).default(''),
    groupId: optional(id),
    /** Keeps it to its group's members even if its author is public by now. */
    groupsOnly: z.boolean().optional(),
    photoKeys: distinctIds(MAX_PHOTOS),
    interventionId: optional(id),
    lat: optional(latitude.overwrite(roundDegrees)),
    lon: optional(longitude.overwrite(roundDegrees)),
  })
  .superRefine((post, context) => {
    if (!post.text && post.photoKeys.length === 0 && !post.interventionId)
      report(context, ['text'], 'required');
    if ((post.lat === null) !== (post.lon === null))
      report(context, [post.lat === null ? 'lat' : 'lon'], 'required');
  });
export type NewPost = z.output<typeof newPostSchema>;
export type PostInput = z.input<typeof newPostSchema>;

/** All that others may know of an entry, or of a whole job: never its cost, value, product, notes or plot. */
const linkedEntrySchema = z.object({
  type: z.enum(INTERVENTION_TYPES),
  day: z.string(),
  species: z.array(z.string()),
  quantity: z.number().nullable(),
  unit: z.enum(UNITS).nullable(),
  count: z.number().nullable(),
  measure: z.string().nullable(),
});
export type LinkedEntry = z.infer<typeof linkedEntrySchema>;

const written = { id, authorId: id, authorName: z.string(), text: z.string(), createdAt: z.string() };

export const postSchema = z.object({
  ...written,
  groupId: id.nullable(),
  groupName: z.string().nullable(),
  photoKeys: z.array(id),
  interventionId: id.nullable(),
  intervention: linkedEntrySchema.nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  likeCount: z.number(),
  liked: z.boolean(),
  commentCount: z.number(),
  hidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const newCommentSchema = z.object({ id: id.optional(), text: text(1, MAX_COMMENT_LENGTH) });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z.object({ ...written, postId: id });
export type Comment = z.infer<typeof commentSchema>;

/** "Share to feed" makes at most one post of a piece of work, from however many phones. */
export const sharePostId = (workId: string): string => derivedId('post-from-intervention', workId);

export const postedShareSchema = z.object({ workId: id, groupId: id.nullable(), groupsOnly: z.boolean() });
export type PostedShare = z.infer<typeof postedShareSchema>;

/** Who is to see shared work, and where. */
export type ShareTerms = Pick<NewPost, 'groupId'> & Pick<PostInput, 'groupsOnly' | 'text' | 'lat' | 'lon'>;

/**
 * What a form does about "share to feed": `null` leaves it as it is, and `false` withdraws it. `here` marks work that is
 * being logged now, whose post may take the phone's position.
 */
export type Share = (ShareTerms & { here?: boolean }) | false | null;
