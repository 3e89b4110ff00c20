import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listStaff } from '../api/generated/client';
import { Page } from '../components/layout/Page';
import { SplitLayout } from '../components/layout/SplitLayout';
import { InvitationCard } from '../components/staff/InvitationCard';
import { STAFF_COLUMNS } from '../components/staff/staffColumns';
import { Card } from '../components/ui/Card';
import { QueryState } from '../components/ui/QueryState';
import { Table } from '../components/ui/Table';

export function StaffPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['staff'], queryFn: listStaff });
  return (
    <Page title={t('staff.title')} description={t('staff.description')}>
      <SplitLayout aside={<InvitationCard />}>
        <Card isFlush>
          <QueryState query={query}>
            {(members) => (
              <Table
                label={t('staff.title')}
                columns={STAFF_COLUMNS}
                rows={members}
                getRowId={({ id }) => id}
              />
            )}
          </QueryState>
        </Card>
      </SplitLayout>
    </Page>
  );
}
