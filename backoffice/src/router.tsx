import { createBrowserRouter, Navigate, redirect } from 'react-router';

import { endSession } from './api/session';
import { AdministratorGate } from './components/account/AdministratorGate';
import { SessionGate } from './components/account/SessionGate';
import { BreakingNewsPage } from './pages/BreakingNewsPage';
import { CrashPage } from './pages/CrashPage';
import { DashboardPage } from './pages/DashboardPage';
import { ForgotPasswordPage } from './pages/ForgotPasswordPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { RecordListPage } from './pages/RecordListPage';
import { NewRecordPage, RecordPage } from './pages/RecordPage';
import { SetPasswordPage } from './pages/SetPasswordPage';
import { SheetImportPage } from './pages/SheetImportPage';
import { SignInPage } from './pages/SignInPage';
import { SourcePage } from './pages/SourcePage';
import { SourcesPage } from './pages/SourcesPage';
import { StaffPage } from './pages/StaffPage';
import { TopBeachesPage } from './pages/TopBeachesPage';
import { RECORD_TYPES } from './records/definitions';

const recordRoutes = RECORD_TYPES.map((type) => ({
  path: `records/${type}`,
  children: [
    { index: true, element: <RecordListPage key={type} type={type} /> },
    { path: 'new', element: <NewRecordPage key={type} type={type} /> },
    { path: 'edit/:recordId', element: <RecordPage key={type} type={type} /> },
  ],
}));

const staffRoutes = [
  { index: true, element: <DashboardPage /> },
  { path: 'breaking', element: <BreakingNewsPage /> },
  { path: 'top-beaches', element: <TopBeachesPage /> },
  { path: 'import', element: <SheetImportPage /> },
  ...recordRoutes,
  {
    element: <AdministratorGate />,
    children: [
      { path: 'sources', element: <SourcesPage /> },
      { path: 'sources/new', element: <SourcePage /> },
      { path: 'sources/:sourceId', element: <SourcePage /> },
      { path: 'staff', element: <StaffPage /> },
    ],
  },
  { path: '*', element: <NotFoundPage /> },
];

export const router = createBrowserRouter(
  [
    {
      errorElement: <CrashPage />,
      children: [
        { path: 'sign-in', element: <SignInPage /> },
        { path: 'forgot-password', element: <ForgotPasswordPage /> },
        { path: 'accept-invitation', element: <SetPasswordPage purpose="invitation" /> },
        { path: 'reset-password', element: <SetPasswordPage purpose="reset" /> },
        // Signing out is a navigation, so that a form with unsaved input can block it.
        {
          path: 'sign-out',
          action: () => endSession().then(() => redirect('/sign-in')),
          element: <Navigate to="/" replace />,
        },
        { element: <SessionGate />, children: staffRoutes },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
