import { addTeamItemsEndpoint, type ItemSummary, type SharedTag } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLibraryItems } from '../../../data/hooks/useItemList';
import { useDevice } from '../../../device/DeviceProvider';
import { Badge, Button, IconButton, ListSection, SearchField, Sheet, sizes, Text, useErrorToast } from '../../../ui';
import { useSearchCriteria } from '../../search/useSearchCriteria';
import { useSearchResults } from '../../search/useSearchResults';
import { ItemRow } from '../ItemRow';
import { TeamChips } from '../TeamChips';
import { useSharingMutation } from '../useSharingMutation';

interface AddItemsProps {
  tag: SharedTag;
  /** An added item is visible to one of the tag's teams. Without this ID, the first one is selected. */
  initialTeamId: string | undefined;
  /** The loaded items of the tag. */
  sharedItemIds: string[];
}

interface AddButtonProps {
  item: ItemSummary;
  tagId: string;
  teamId: string;
  isShared: boolean;
}

/** The search field finds the others. */
const MAX_LISTED_ITEM_COUNT = 20;

export function AddItemsButton(props: AddItemsProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);

  return (
    <>
      <Button icon={Plus} label={t('sharing.add.action')} onPress={() => setIsVisible(true)} />
      <Sheet
        title={t('sharing.add.action')}
        titleButton={<Button size="medium" label={t('common.done')} onPress={closeSheet} />}
        isVisible={isVisible}
        onClose={closeSheet}
      >
        <ItemPicker {...props} />
      </Sheet>
    </>
  );
}

function ItemPicker({ tag, initialTeamId, sharedItemIds }: AddItemsProps): ReactElement | null {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useState(initialTeamId);
  const library = useLibraryItems();
  const { query, changeQuery, criteria } = useSearchCriteria();
  const { results } = useSearchResults(criteria);
  const items = (results?.hits.map((hit) => hit.item) ?? library.items).slice(0, MAX_LISTED_ITEM_COUNT);
  const team = tag.teams.find(({ id }) => id === teamId) ?? tag.teams[0];
  if (!team) {
    return null;
  }
  // With several teams, an item of the tag can be another team's. Adding one again changes nothing.
  const teamItemIds = tag.teams.length === 1 ? sharedItemIds : [];

  return (
    <>
      {tag.teams.length > 1 && (
        <View style={styles.teamChips}>
          <TeamChips teams={tag.teams} selectedTeamId={team.id} onSelect={setTeamId} />
        </View>
      )}
      <Text variant="bodySmall" color="secondary">
        {t('sharing.add.message', { team: team.name })}
      </Text>
      <SearchField label={t('sharing.add.search')} value={query} onChangeText={changeQuery} />
      <ListSection footnote={items.length === 0 ? t('sharing.add.noMatch') : undefined}>
        {items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            control={
              <AddButton
                key={team.id}
                item={item}
                tagId={tag.id}
                teamId={team.id}
                isShared={teamItemIds.includes(item.id)}
              />
            }
          />
        ))}
      </ListSection>
    </>
  );
}

function AddButton({ item, tagId, teamId, isShared }: AddButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showError = useErrorToast();
  const addition = useSharingMutation(addTeamItemsEndpoint);

  function addItem(): void {
    haptics.triggerFeedback('selection');
    addition.mutate({ params: { id: tagId }, body: { teamId, itemIds: [item.id] } }, { onError: showError });
  }

  if (addition.isSuccess || isShared) {
    return <Badge icon={Check} label={t('sharing.add.added')} />;
  }
  return (
    <IconButton
      icon={Plus}
      color="accent"
      label={t('sharing.add.addNamed', { title: getDisplayTitle(item, t) })}
      isLoading={addition.isPending}
      onPress={addItem}
    />
  );
}

const styles = StyleSheet.create({ teamChips: { marginHorizontal: -sizes.screenMargin } });
