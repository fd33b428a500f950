import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../common/Button';
import { ScreenFrame } from '../layout/ScreenFrame';
import { EmptyState } from './EmptyState';

/** Passes a rendering error to `onError` and offers to mount `children` again. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScreenFrame>
        <StatusBar style="auto" />
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            illustration="adhesiveBandage"
            title="Porchling took a tumble"
            message="Sorry about that. Your listings, chats and drafts are safe."
          >
            <Button label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
          </EmptyState>
        </ScrollView>
      </ScreenFrame>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
