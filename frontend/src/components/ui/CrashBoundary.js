import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import StateMessage from './StateMessage';

function CrashMessage({ onRecover }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StateMessage
        icon="construct-outline"
        tone="amber"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.recover')}
        onAction={onRecover}
      />
    </View>
  );
}

/** Catches a render error. Recovering mounts the children again, which opens the home screen. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRecover={() => this.setState({ hasCrashed: false })} />;
  }
}
