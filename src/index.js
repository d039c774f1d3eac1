import { registerRootComponent } from 'expo'

import { startupActions } from '@core/startup'
import { createStore } from '@core/store'
import { services, widgets } from '@platform'
import { Root } from '@views/root'

const store = createStore(services)
store.dispatch(startupActions.launch())

registerRootComponent(() => <Root store={store} widgets={widgets} />)
