import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/photos/Photo';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { Touch } from '@/components/Touch';
import type { Look } from '@/theme/looks';
import { colors } from '@/theme/theme';

function TypeBadge({ look }: { look: Look }): ReactElement {
  return (
    <View
      className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-page"
      style={{ backgroundColor: look.color }}
    >
      <Icon name={look.icon} size={13} color={colors.page} />
    </View>
  );
}

/** The entry's one species, badged with the kind of work, or else the work alone. */
export function EntryPicture({ species, look }: { species: readonly string[]; look: Look }): ReactElement {
  const [only, ...others] = species;
  if (!only || others.length > 0)
    return (
      <View
        className="h-[60px] w-[60px] items-center justify-center rounded-[13px]"
        style={{ backgroundColor: look.tint }}
      >
        <Icon name={look.icon} size={30} color={look.color} />
      </View>
    );
  return (
    <View>
      <SpeciesPicture species={only} size={60} />
      <TypeBadge look={look} />
    </View>
  );
}

interface PhotoProps {
  photoKey: string;
  look: Look;
  onOpen(key: string): void;
}

/** An entry's only photo takes its picture's place. */
export function EntryPhoto({ photoKey, look, onOpen }: PhotoProps): ReactElement {
  const label = useTranslation().t('photos.numbered', { number: 1, total: 1 });
  return (
    <Touch aria-label={label} onPress={() => onOpen(photoKey)} className="my-2 ml-2 mr-1 h-[60px] w-[60px]">
      <Photo photoKey={photoKey} label={label} />
      <TypeBadge look={look} />
    </Touch>
  );
}
