import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { EmptyState } from '@components/empty-state'
import { SectionTitle } from '@components/section-title'
import { dashboardActions, getDashboard } from '@core/dashboard'
import { Screen } from '@layouts/screen'
import { GUTTER } from '@styles'
import { useRefresh } from '@views/hooks'

import { ActivityChart } from './activity-chart'
import { Breakdown } from './breakdown'
import { TopTags } from './top-tags'
import { Totals } from './totals'

function Statistics ({ dashboard }) {
  const { folderCount, breakdown, activity, topTags } = dashboard
  if (!folderCount) return <EmptyState icon='chart-box-outline' message='Nothing to count yet' detail='Create a folder on Home and add an item.' />
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Totals dashboard={dashboard} />
      {breakdown.length > 0 && <><SectionTitle title='Content' /><Breakdown shares={breakdown} /></>}
      <SectionTitle title='Last 30 days' />
      <ActivityChart days={activity} />
      {topTags.length > 0 && <><SectionTitle title='Top tags' /><TopTags tags={topTags} /></>}
    </ScrollView>
  )
}

export function DashboardScreen () {
  const dashboard = useSelector(getDashboard)
  useRefresh(() => dashboardActions.load(), [])
  return <Screen isTab title='Dashboard'>{dashboard && <Statistics dashboard={dashboard} />}</Screen>
}

const styles = StyleSheet.create({
  content: { paddingBottom: GUTTER }
})
