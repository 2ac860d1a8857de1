import { everyGroup, groupName, type GroupIdentity } from '@farm/domain/community/groups';
import { translatorFor, type Language } from '@farm/domain/texts/translations';
import { notFound } from '../http/errors';

type NamedGroup = GroupIdentity & { name: string };

const byLanguage: Partial<Record<Language, ReadonlyMap<string, NamedGroup>>> = {};

/** By id, in the order of their names. */
export function groupsIn(language: Language): ReadonlyMap<string, NamedGroup> {
  return (byLanguage[language] ??= new Map(
    everyGroup()
      .map((group) => ({ ...group, name: groupName(group, translatorFor(language)) }))
      .sort((a, b) => a.name.localeCompare(b.name, language))
      .map((group) => [group.id, group]),
  ));
}

export function requireGroup(id: string, language: Language = 'en'): NamedGroup {
  const group = groupsIn(language).get(id);
  if (!group) throw notFound();
  return group;
}
