export { RecordSearchScreen as ContributionSearchScreen } from './screens/RecordSearchScreen';
