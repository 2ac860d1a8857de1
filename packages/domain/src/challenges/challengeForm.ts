import { z } from 'zod';
import { numberIn } from '../forms/formContext';
import { readAs } from '../forms/readAs';
import { writeNumber, type DecimalMark } from '../input/typedNumber';
import { challengeEditSchema, type Challenge, type ChallengeEdit, type ChallengeTerms } from './challenge';
import { daysOfMonth } from './monthly';

export type TypedChallenge = Pick<ChallengeTerms, 'id' | 'metric' | 'level'> &
  Record<'title' | 'target', string> &
  Record<'startsOn' | 'endsOn', string | null>;

export function blankChallenge(id: string, today: string): TypedChallenge {
  const { endsOn } = daysOfMonth(today.slice(0, 7));
  return { id, title: '', metric: 'interventions_count', target: '', level: 'any', startsOn: today, endsOn };
}

export function typedChallenge({ hasOwnTitle, ...challenge }: Challenge, mark: DecimalMark): TypedChallenge {
  return {
    ...challenge,
    title: hasOwnTitle ? challenge.title : '',
    target: writeNumber(challenge.target, mark),
  };
}

export function challengeFormSchema(mark: DecimalMark): z.ZodType<ChallengeEdit, TypedChallenge> {
  return z.custom<TypedChallenge>().transform((typed, context) => {
    const target = numberIn(context, 'target', typed.target, mark);
    return readAs(challengeEditSchema, { ...typed, target }, context);
  });
}
