import { NotFoundScreen } from '@/components/app/NotFoundScreen';

export default function NotFoundRoute() {
  return <NotFoundScreen subject="page" />;
}
