import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PagedLiveQueryResult } from '../../hooks/common/usePagedLiveQuery';
import { SectionHeader } from '../common';
import { OfflineBanner } from '../shell/OfflineBanner';
import { PagedList } from './PagedList';
import { ReadOnlyBanner } from './ReadOnlyBanner';

interface FindingListProps<Finding> {
  openFindings: PagedLiveQueryResult<Finding>;
  closedFindings: PagedLiveQueryResult<Finding>;
  emptyState: ReactElement;
  renderCard: (finding: Finding) => ReactElement;
}

/** A vehicle's open recalls or defects, followed by the closed ones. */
export function FindingList<Finding extends { id: string }>({
  openFindings,
  closedFindings,
  emptyState,
  renderCard,
}: FindingListProps<Finding>): ReactElement {
  const { t } = useTranslation();

  function renderCards(findings: Finding[]): ReactElement[] {
    return findings.map((finding) => <Fragment key={finding.id}>{renderCard(finding)}</Fragment>);
  }

  return (
    <>
      <ReadOnlyBanner />
      <OfflineBanner text={t('fleet.offline')} />
      <PagedList result={openFindings} emptyState={emptyState}>
        {renderCards}
      </PagedList>
      {Boolean(closedFindings.data?.length) && (
        <>
          <SectionHeader variant="label" title={t('fleet.finding.closedSection')} />
          <PagedList result={closedFindings} emptyState={null}>
            {renderCards}
          </PagedList>
        </>
      )}
    </>
  );
}
