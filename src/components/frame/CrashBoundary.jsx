import { Component } from 'react';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import BrandScreen from './BrandScreen.jsx';

// React has no hook for catching a crash.
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.report('screen', error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <BrandScreen title="Something went wrong">
        <AppText>
          What you saved is still on this phone, and a running timer keeps its time.
        </AppText>
        <Button title="Back to the app" onPress={() => this.setState({ crashed: false })} />
      </BrandScreen>
    );
  }
}
