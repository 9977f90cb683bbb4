import { Button, EmptyState, ErrorState, SkeletonRows } from '@dorobar/shared/components';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Outlet } from 'react-router';
import { useBreakpoints } from '../components/useBreakpoints';
import { SignInPage } from '../pages/SignIn/SignInPage';
import { api } from '../store/api';
import { selectToken } from '../store/session';
import { Header } from './Header';
import { Sidebar } from './Sidebar';
import { useSignOut } from './useSignOut';

/** Shows the requested page to a moderator. The URL stays unchanged during sign-in. */
export function ModeratorGate() {
  return useSelector(selectToken) ? (
    <SignedInLayout />
  ) : (
    <>
      <Header />
      <SignInPage />
    </>
  );
}

function SignedInLayout() {
  const { data: user, error, refetch } = api.useGetAccountQuery();
  return (
    <>
      <Header user={user} />
      {user && (user.role === 'moderator' ? <Workspace /> : <AccessDenied email={user.email} />)}
      {!user &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows imageSize={44} />)}
    </>
  );
}

function Workspace() {
  const { hasSidebar } = useBreakpoints();
  return (
    <View style={[styles.fill, hasSidebar && styles.columns]}>
      <Sidebar isHorizontal={!hasSidebar} />
      <View role="main" style={styles.fill}>
        <Outlet />
      </View>
    </View>
  );
}

function AccessDenied({ email }: { email: string }) {
  const { t } = useTranslation('console');
  const { signOut, isSigningOut } = useSignOut();
  return (
    <View role="main" style={styles.fill}>
      <title>{t('title')}</title>
      <EmptyState
        icon={faLock}
        tone="warning"
        title={t('accessDenied.title')}
        message={t('accessDenied.message', { email })}
      >
        <Button label={t('signIn.changeEmail')} isBusy={isSigningOut} onPress={signOut} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, columns: { flexDirection: 'row' } });
