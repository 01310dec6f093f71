import {
  getStarterChecklist,
  groupChecklistItems,
  MAX_CHECKLIST_ITEM_COUNT,
  moveChecklistItem,
  moveChecklistSection,
  removeChecklistSection,
  renameChecklistSection,
  saveChecklistItem,
  type ChecklistTemplateItem,
  type MoveDirection,
  type VehicleCategory,
} from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { AppText, Banner, Button, ButtonRow, ConfirmSheet, EmptyState } from '../common';
import { ChecklistItemSheet, type ChecklistItemDraft } from './ChecklistItemSheet';
import { ChecklistSectionCard, type ChecklistMode } from './ChecklistSectionCard';
import { ChecklistSectionSheet } from './ChecklistSectionSheet';

interface ChecklistEditorProps {
  checklist: ChecklistTemplateItem[];
  category: VehicleCategory;
  onChange: Dispatch<SetStateAction<ChecklistTemplateItem[]>>;
}

type EditTarget = ChecklistItemDraft | { mode: 'editSection'; sectionIndex: number };

export function ChecklistEditor({ checklist, category, onChange }: ChecklistEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isReadOnly = useSession().planState !== 'pro';
  const [isReordering, setIsReordering] = useState(false);
  const [isClearing, setIsClearing] = useState(false);
  // `target` outlives `isSheetVisible` until the sheet has left the screen.
  const [target, setTarget] = useState<EditTarget | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sections = groupChecklistItems(checklist);
  const isFull = checklist.length >= MAX_CHECKLIST_ITEM_COUNT;
  const editMode: ChecklistMode = isReordering ? 'reorder' : 'edit';

  const openSheet = useCallback((newTarget: EditTarget) => {
    setTarget(newTarget);
    setIsSheetVisible(true);
  }, []);
  const editItem = useCallback(
    (item: ChecklistTemplateItem) => openSheet({ mode: 'editItem', item }),
    [openSheet],
  );
  const moveItem = useCallback(
    (itemId: string, direction: MoveDirection) =>
      onChange((items) => moveChecklistItem(items, itemId, direction)),
    [onChange],
  );

  function addItem(mode: 'addItem' | 'addSection', section: string | null): void {
    openSheet({
      mode,
      item: { id: randomUUID(), section, label: '', type: 'tick', unit: null, min: null, max: null },
    });
  }

  function applyChange(newChecklist: ChecklistTemplateItem[]): void {
    onChange(newChecklist);
    setIsSheetVisible(false);
    setIsClearing(false);
  }

  function renderSheet(): ReactElement | undefined {
    const sheetProps = {
      visible: isSheetVisible,
      onClose: () => setIsSheetVisible(false),
      onDismissed: () => setTarget(null),
    };
    if (target === null) return undefined;
    if (target.mode !== 'editSection') {
      return (
        <ChecklistItemSheet
          key={target.item.id}
          {...sheetProps}
          {...target}
          onSave={(item) => applyChange(saveChecklistItem(checklist, item))}
          onRemove={() => applyChange(checklist.filter(({ id }) => id !== target.item.id))}
        />
      );
    }
    const { sectionIndex } = target;
    return (
      <ChecklistSectionSheet
        key={sectionIndex}
        {...sheetProps}
        section={sections[sectionIndex] ?? { title: null, items: [] }}
        onRename={(title) => applyChange(renameChecklistSection(checklist, sectionIndex, title))}
        onRemove={() => applyChange(removeChecklistSection(checklist, sectionIndex))}
      />
    );
  }

  return (
    <>
      {checklist.length === 0 && (
        <EmptyState
          compact
          icon="list"
          title={t('fleet.checklist.emptyTitle')}
          message={t('fleet.checklist.emptyMessage')}
          action={{
            label: t('fleet.checklist.useStarter'),
            disabled: isReadOnly,
            onPress: () => onChange(getStarterChecklist(category, language)),
          }}
        >
          <Button
            variant="text"
            icon="add"
            label={t('fleet.checklist.addItem')}
            disabled={isReadOnly}
            onPress={() => addItem('addItem', null)}
          />
        </EmptyState>
      )}
      {checklist.length > 0 && !isReadOnly && (
        <>
          <AppText variant="secondary" color="textSecondary">
            {t('fleet.checklist.limitsHint')}
          </AppText>
          <ButtonRow>
            <Button
              compact
              variant="tonal"
              icon="add"
              label={t('fleet.checklist.addSection')}
              disabled={isFull}
              onPress={() => addItem('addSection', null)}
            />
            <Button
              compact
              variant={isReordering ? 'primary' : 'secondary'}
              icon={isReordering ? 'checkmark' : 'swap-vertical'}
              label={t(isReordering ? 'ui.done' : 'fleet.checklist.reorder')}
              onPress={() => setIsReordering(!isReordering)}
            />
          </ButtonRow>
          {isFull && (
            <Banner tone="caution" text={t('fleet.checklist.full', { limit: MAX_CHECKLIST_ITEM_COUNT })} />
          )}
        </>
      )}
      {sections.map((section, sectionIndex) => (
        <ChecklistSectionCard
          key={sectionIndex}
          section={section}
          mode={isReadOnly ? 'read' : editMode}
          isFirst={sectionIndex === 0}
          isLast={sectionIndex === sections.length - 1}
          isFull={isFull}
          onEditItem={editItem}
          onMoveItem={moveItem}
          onAddItem={() => addItem('addItem', section.title)}
          onEditSection={() => openSheet({ mode: 'editSection', sectionIndex })}
          onMoveSection={(direction) => onChange(moveChecklistSection(checklist, sectionIndex, direction))}
        />
      ))}
      {checklist.length > 0 && !isReadOnly && (
        <Button variant="dangerText" label={t('fleet.checklist.clear')} onPress={() => setIsClearing(true)} />
      )}
      {renderSheet()}
      <ConfirmSheet
        destructive
        visible={isClearing}
        title={t('fleet.checklist.clear')}
        message={t('fleet.checklist.clearMessage')}
        confirmLabel={t('fleet.checklist.clear')}
        onConfirm={() => applyChange([])}
        onClose={() => setIsClearing(false)}
      />
    </>
  );
}
