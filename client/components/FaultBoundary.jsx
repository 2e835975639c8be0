import { reloadAppAsync } from 'expo';
import { Component } from 'react';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen, ScrollBody } from '@/components/Screen';

/** Offers a reload, instead of a blank page, when anything inside it fails to draw. */
export class FaultBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Virtual Classroom" icon="school">
        <ScrollBody>
          <Card>
            <BlankSlate
              icon="construct-outline"
              title="Something went wrong"
              detail="Reload to carry on. You stay signed in, and keep your place in class."
            >
              <Button label="Reload" icon="refresh" onPress={() => reloadAppAsync()} />
            </BlankSlate>
          </Card>
        </ScrollBody>
      </Screen>
    );
  }
}
