import { z } from 'zod';
import { profileSchema } from './profile';

const email = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({ email });

/** `standIn` is true when no mail is sent and the code is 000000, which the screen then says. */
export const codeReplySchema = z.object({ standIn: z.boolean() });
export type CodeReply = z.infer<typeof codeReplySchema>;

export const verifyRequestSchema = z.object({
  email,
  code: z
    .string()
    .max(40)
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .min(1),
});

export const signedInSchema = z.object({ token: z.string(), profile: profileSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
