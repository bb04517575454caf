import type { QuestionText } from './questionText';

/** Questions that any backbencher could table about the seat with the given name. */
export const SHARED_QUESTIONS: ((seatName: string) => QuestionText)[] = [
  (seatName) => ({
    departmentKey: 'health',
    heading: 'Ambulance Services: Standards',
    request: `what the average ambulance response time was in ${seatName} in the last 12 months.`,
    answerHtml:
      '<p>Response times are published for each ambulance trust and not by constituency. The trust’s average for the most serious calls was 8 minutes and 40 seconds, which is 25 seconds faster than in the previous year.</p><p>Trusts are working with hospitals to shorten handovers, so that crews can return to the road sooner.</p>',
  }),
  (seatName) => ({
    departmentKey: 'education',
    heading: 'Schools: Repairs and Maintenance',
    request: `how many schools in ${seatName} have applied for funding to repair their buildings.`,
    answerHtml:
      '<p>Seven schools applied in the latest round, and four were successful. Applications are ranked by the urgency of the work.</p>',
  }),
  (seatName) => ({
    departmentKey: 'transport',
    heading: 'Electric Vehicles: Charging Points',
    request: `what steps she is taking to increase the number of public charging points in ${seatName}.`,
    answerHtml:
      '<p>The local authority has received funding for:</p><ol><li>on-street chargers where homes have no driveway;</li><li>rapid chargers in town centre car parks; and</li><li>an officer to manage the programme.</li></ol>',
  }),
  (seatName) => ({
    departmentKey: 'environment',
    heading: 'Fly-tipping',
    request: `how many incidents of fly-tipping were recorded in ${seatName} last year.`,
    answerHtml:
      '<p>Councils in the area recorded 1,142 incidents on public land. Incidents on private land are not reported to the Department.</p>',
  }),
  (seatName) => ({
    departmentKey: 'communities',
    heading: 'Empty Property',
    request: `what estimate he has made of the number of long-term empty homes in ${seatName}.`,
    answerHtml:
      '<p>Council tax records show 486 homes that have been empty for more than six months. Councils may charge a premium on such homes and keep the proceeds.</p>',
  }),
  (seatName) => ({
    departmentKey: 'health',
    heading: 'Mental Health Services: Young People',
    request: `how many schools in ${seatName} are served by a mental health support team.`,
    answerHtml:
      '<p>Teams now cover just over half of the pupils in the area. A further team is in training and will begin work in the next school year.</p>',
  }),
  (seatName) => ({
    departmentKey: 'transport',
    heading: 'Driving Tests: Waiting Lists',
    request: `what the average wait for a practical driving test is at the centres that serve ${seatName}.`,
    answerHtml:
      '<p>The average wait is 17 weeks. Three additional examiners have been recruited, and tests are being offered at weekends.</p>',
  }),
  (seatName) => ({
    departmentKey: 'environment',
    heading: 'Trees: Planting',
    request: `how many hectares of woodland have been planted in ${seatName} in the last five years.`,
    answerHtml:
      '<p>Grants have supported 214 hectares of new woodland, of which about four fifths is broadleaved.</p>',
  }),
  (seatName) => ({
    departmentKey: 'education',
    heading: 'Childcare: Vacancies',
    request: `what assessment she has made of the availability of nursery places in ${seatName}.`,
    answerHtml:
      '<p>The local authority reports that it has sufficient places overall, but that those for children under two are limited. Capital funding has been provided to convert spare classrooms.</p>',
  }),
  (seatName) => ({
    departmentKey: 'communities',
    heading: 'High Streets: Regeneration',
    request: `what funding is available to bring vacant shops in ${seatName} back into use.`,
    answerHtml:
      '<p>Councils may auction the lease of a shop that has been vacant for over a year, and can apply for a grant towards the cost of making it fit to let.</p>',
  }),
];
