import { type ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { StoreLayout } from './components/StoreLayout';

export function AppRoutes(): ReactNode {
  return (
    <Routes>
      <Route path="/" element={<StoreLayout />}>
        <Route path="*" element={<Navigate to="/" replace />} />
      </Route>
    </Routes>
  );
}
