import { Component } from 'react'

import { Screen } from '@layouts/screen'

import { EmptyState } from './empty-state'

// Drafts live in the store, so a screen that fails to draw loses nothing.
export class CrashBoundary extends Component {
  state = { hasCrashed: false }

  static getDerivedStateFromError = () => ({ hasCrashed: true })

  render () {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <Screen title='Something went wrong' onBack={this.props.onBack}>
        <EmptyState
          icon='alert-circle-outline'
          message='This screen stopped'
          detail='Your work is safe.'
          action='Try again'
          onAction={() => this.setState({ hasCrashed: false })}
        />
      </Screen>
    )
  }
}
