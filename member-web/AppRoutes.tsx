import { lazy, type ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { StoreLayout } from './components/StoreLayout';
import MenuPage from './pages/menu/MenuPage';

const CheckoutPage = lazy(() => import('./pages/checkout/CheckoutPage'));
const OrderStatusPage = lazy(() => import('./pages/orderStatus/OrderStatusPage'));
const BookPage = lazy(() => import('./pages/book/BookPage'));
const AccountPage = lazy(() => import('./pages/account/AccountPage'));
const InboxPage = lazy(() => import('./pages/inbox/InboxPage'));
const DisplayPage = lazy(() => import('./pages/display/DisplayPage'));

export function AppRoutes(): ReactNode {
  return (
    <Routes>
      <Route path="/" element={<StoreLayout />}>
        <Route index element={<MenuPage />} />
        <Route path="checkout" element={<CheckoutPage />} />
        <Route path="orders/:orderId" element={<OrderStatusPage />} />
        <Route path="book" element={<BookPage />} />
        <Route path="account" element={<AccountPage />} />
        <Route path="account/inbox" element={<InboxPage />} />
        <Route path="display/:displayToken" element={<DisplayPage />} />
        <Route path="*" element={<Navigate to="/" replace />} />
      </Route>
    </Routes>
  );
}
