import {
  createChamberSpeech,
  createColumnMarker,
  createOralQuestion,
  createWestminsterHallSpeech,
} from './speechText';

export const NEWEST_MAIN_SPEECH = createWestminsterHallSpeech(
  'Rural Bus Services',
  'The last bus from Eastmere leaves at ten past six. For a nurse finishing a late shift, or a student at the college, that is not a service at all. Will the Minister meet me to discuss how the new franchising powers can reach villages like these? I have heard from more than two hundred constituents since the timetable changed, and their letters tell much the same story.',
  `One came from a retired signalman in Little Wold, who now allows five hours for a twenty-minute hospital appointment. Another came from a mother whose son turned down an apprenticeship ${createColumnMarker(212)}because he could not get to the yard by eight. Neither asked for anything lavish. They asked for bus services that run when people need them.`,
  'I do not blame the operators, who cannot be expected to run empty vehicles at a loss, or the county council, which has protected what it could. The difficulty is that funding arrives one year at a time. Nobody buys a bus, trains a driver or gives up a car on the strength of a twelve-month promise.',
  'The Transport Committee’s report, <em>The Last Mile Home</em>, made three recommendations: five-year settlements, a single ticket across operators, and a minimum level of service for every market town. I hope that the Minister will tell us today which of them she accepts.',
);

/** The last 30 days, newest first. */
export const RECENT_MAIN_SPEECHES = [
  createChamberSpeech(
    'Flood Resilience Bill',
    'When the River Wend came over the bank at Eastmere, 140 homes were under water before the warning reached them. Some of those families spent the next eleven months in caravans on their own driveways. I support the Bill because it treats the upkeep of flood defences as seriously as the building of them.',
    `A wall is only as good as its last inspection. Of the flood defences in my constituency, nearly a fifth are below their required condition, and ${createColumnMarker(148)}responsibility for them is divided between four bodies. Clause 6 would at last put one name against each asset.`,
    'I ask the Minister to look again at farmland. Growers who hold water on their fields to spare the town downstream are providing a public service, and they should be paid for it promptly.',
  ),
  createChamberSpeech(
    'Access to NHS Dentistry',
    'No practice in Northwold has taken on a new adult NHS patient for two years. I know that because my office rings all nine of them every month. The figures for NHS dentistry across the constituency are these:',
    '<TableWrapper Columns="3"><table class="hansardTable"><thead><tr><th><p>Area</p></th><th><p>Practices</p></th><th><p>Accepting adults</p></th></tr></thead><tbody><tr><td><p>Northwold</p></td><td><p>9</p></td><td><p>0</p></td></tr><tr><td><p>Eastmere</p></td><td><p>4</p></td><td><p>1</p></td></tr><tr><td><p>The villages</p></td><td><p>2</p></td><td><p>0</p></td></tr></tbody></table></TableWrapper>',
    `As a pharmacist, I saw what follows: people buying clove oil and temporary filling kits month after month. ${createColumnMarker(96)}Dentists tell me that they want to do NHS work, but that the contract pays the same for one filling as for five. Until that changes, recruitment bonuses will only move the shortage from one town to the next.`,
  ),
  createOralQuestion(
    'Bus Services: Young People',
    7,
    'What steps she is taking to improve evening bus services for students in rural areas.',
  ),
  createChamberSpeech(
    'Apprenticeships and Skills Bill',
    'Hallam Engineering in Northwold has offered apprenticeships every year since 1962. This year, for the first time, it did not, and the reason was paperwork rather than money. A firm of thirty people does not have a training department; it has a foreman with a kitchen table.',
    'Their lordships are right that small employers need help, although I am not persuaded that another statutory review would provide it. I would rather see colleges allowed to handle the administration of apprenticeships for groups of firms, as ours has offered to do.',
  ),
  createChamberSpeech(
    'Business of the House',
    'Volunteers at Eastmere Community Transport, of which I am a trustee, have just completed their fifty-thousandth journey. Will the Leader of the House join me in thanking them, and may we have a debate on the gaps in bus services that they fill?',
  ),
  createChamberSpeech(
    'Social Care Workforce Bill',
    'A home care worker in my constituency may drive sixty miles in a day and be paid for none of the time between visits. It is hardly surprising that social care loses a third of its staff each year, many of them to the supermarket on the bypass.',
    `Clause 9 puts travel time on the payslip, and I welcome it. But councils buy most social care, and ${createColumnMarker(731)}if their fees do not rise with the new duty, it is the rural rounds that providers will hand back first. Will the Minister publish the cost estimate before Report?`,
  ),
  createWestminsterHallSpeech(
    'Children’s Oral Health',
    'Tooth decay remains the commonest reason for a young child to be admitted to hospital, and almost all of it is preventable. At Mere Lane primary school, supervised brushing takes four minutes a day and costs less per pupil than a school dinner.',
    'Prevention cannot replace NHS dentistry, however. The school nurse can spot a problem, but she has nowhere to send the child. A mobile surgery visiting each school once a term would close that gap, and our health board has a costed plan ready.',
  ),
  createChamberSpeech(
    'Topical Questions',
    'The pumping station at Wend Sluice is seventy years old, and its spare parts now have to be made by hand. Will the Secretary of State confirm that the programme for flood defences covers pumps as well as walls?',
  ),
  createWestminsterHallSpeech(
    'Hospital Transport',
    'Our hospital records some four thousand missed appointments a year, and when it asked patients why, transport came first. Clinics start at half past eight; bus services from the villages arrive at twenty to ten.',
    'That could be mended without a penny of new money if the people who write the timetables met the people who book the clinics. The same is true of NHS dentistry and of day centres in social care. I ask the Minister to make that conversation a requirement.',
  ),
  createChamberSpeech(
    'Insurance: Homes at Risk of Flooding',
    'A baker on Bridge Street has been quoted a premium larger than her rent, although new flood defences were finished outside her door last spring. Insurers are still working from the old maps. What can the Minister do to ensure that, when the public pays for protection, the public sees the benefit in its bills?',
  ),
  createChamberSpeech(
    'Further Education Colleges',
    'Northwold college has waiting lists for plumbing, bricklaying and electrical apprenticeships, and empty workshops in which it could teach them. What it lacks is lecturers, because a good electrician earns far more on site than in the classroom.',
    'The principal has begun sharing staff with local firms for two days a week, and it is working. If we match that with bus services that get sixteen-year-olds to college by nine, we will have done more for skills than any strategy document.',
  ),
];

/** The rest of the last 90 days, newest first. */
export const EARLIER_MAIN_SPEECHES = [
  createChamberSpeech(
    'Finance Bill',
    'I want to speak briefly about community minibuses. They receive a fuel rebate only if they follow a registered route, yet their whole value lies in going where scheduled bus services do not.',
    'The sum involved is tiny to the Treasury and decisive to a charity with three vehicles. I will not press the point to a vote, but I hope that the Minister will write to me.',
  ),
  createOralQuestion(
    'NHS Dental Contract',
    3,
    'What recent progress he has made on reforming the contract for NHS dentistry.',
  ),
  createWestminsterHallSpeech(
    'Unpaid Carers',
    'Margaret has looked after her husband for nine years and has had four nights away in that time. She told me that she does not want a medal; she wants a fortnight’s notice of respite, so that she can book a train to see her sister.',
    `Our social care system leans on people like her at every turn. ${createColumnMarker(58)}When a carer’s own health gives way, the state acquires two patients at once. Reliable respite is among the soundest investments that we could make.`,
  ),
  createChamberSpeech(
    'Internal Drainage Boards',
    'Much of my constituency lies below the level of the river, and it is dry only because somebody pumps it. The electricity bill of our drainage board has doubled, and the levy now takes more than half of the district’s council tax.',
    'These are flood defences in every sense except the budgetary one. I ask for a lasting formula in place of a rescue grant each winter.',
  ),
  createChamberSpeech(
    'Engagements',
    'This week, twelve young people from Northwold completed apprenticeships restoring the roof of our corn exchange. Will the Prime Minister congratulate them, and will he see to it that heritage crafts keep their place in the new training levy?',
  ),
  createChamberSpeech(
    'Social Care Workforce Bill',
    'On any given night, about forty beds at our hospital are occupied by people who are well enough to go home. They are waiting for someone to help them wash, dress and take their tablets.',
    'Members on both sides have promised to reform social care, and both sides have found it harder than it looked. The Bill does not settle who pays. It does give care workers a recognised qualification and a ladder to climb, and that is worth having.',
  ),
  createWestminsterHallSpeech(
    'Community Pharmacies',
    'I refer Members to my entry in the register, as I still work occasional shifts as a pharmacist. Two of our seven pharmacies have closed in three years. Those that remain are being asked to do more, and are glad to, but they cannot go on dispensing common medicines for less than they paid for them.',
  ),
  createChamberSpeech(
    'Bus Services Bill',
    'Fifteen years ago, thirty-one villages in my constituency had a daily bus. Today the number is twelve. Each cut was reasonable on its own, and each made the next more likely, because a network with holes in it stops being a network.',
    `The Bill lets councils plan bus services as a whole. I say to colleagues who doubt it that ${createColumnMarker(402)}nothing here is compulsory: where a partnership with operators is working, it can carry on.`,
    'My concern is capacity. A city region has a hundred transport planners; my county has three. Powers without people will stay on the shelf.',
  ),
  createOralQuestion(
    'Flood Defences: Maintenance',
    11,
    'What assessment he has made of the condition of flood defences on the River Wend.',
  ),
  createChamberSpeech(
    'Budget Resolutions',
    'Three things fill my postbag: bus services, NHS dentistry and the cost of heating an old house off the gas grid. The Budget has something to say about the first two. On the third it is silent, and I urge the Chancellor to remember the one household in five in my constituency that fills an oil tank.',
  ),
  createWestminsterHallSpeech(
    'Dental Training Places',
    'Dentists tend to settle near the place where they qualified, and our region is the only one without a dental school. The university has the building, the staff and the will. It needs only an allocation of places.',
    'It would take five years for the first graduates to reach NHS dentistry, which is an argument for starting now.',
  ),
  createChamberSpeech(
    'Rail Timetable Changes',
    'The new timetable has the London train arriving at Northwold three minutes after the Eastmere bus departs. Will the Minister ask the operator to consult those who run local bus services before the next change, rather than after it?',
  ),
  createChamberSpeech(
    'Apprenticeships and Skills Bill',
    'Almost half of those who start apprenticeships do not finish them. When I asked our college why, the answers were practical: the wage did not cover the fare, the employer closed, or the maths resit defeated them.',
    'Allowing an apprentice to carry completed units to a new employer is a small change that will rescue a great many careers, and I am glad that the Minister has accepted it.',
  ),
  createWestminsterHallSpeech(
    'Natural Flood Management',
    'On the upper Wend, six farmers have put the bends back into two miles of river and planted eleven thousand trees. Last winter the peak reached Eastmere four hours later and a foot lower. Such schemes will not replace hard flood defences, but they buy time, and they do it cheaply.',
  ),
  createOralQuestion(
    'Social Care: Rural Areas',
    5,
    'What steps he is taking to reflect travel costs in the funding of rural social care.',
  ),
  createChamberSpeech(
    'Public Libraries Bill',
    'Eastmere library is where people go to apply for a bus pass, print a boarding card and keep warm in February. It also lends books. I welcome the duty to consult before a branch is closed, and I hope that it will extend to cuts in opening hours, which is how most libraries disappear.',
  ),
  createWestminsterHallSpeech(
    'Concessionary Travel',
    'A free pass is of little use where there is no bus. Older people in my villages would gladly use theirs on the dial-a-ride, but the rules confine it to scheduled bus services. Two counties have paid to lift that restriction, and I ask the Minister to study the results.',
  ),
  createChamberSpeech(
    'Veterans: Health Services',
    'Service families posted to our airbase go to the bottom of the list for NHS dentistry each time they move. Some children have not been seen in four years. Will the Minister allow a place on a waiting list to travel with the family?',
  ),
];

/** Newest first. */
export const HISTORIC_MAIN_SPEECHES = [
  createChamberSpeech(
    'Eastmere Flooding',
    'I thank the firefighters, farmers and neighbours who worked through Sunday night. The flood defences held in the town centre and failed at Mill Lane. Residents there deserve to know why, and I ask the Secretary of State for an independent review that reports before next winter.',
  ),
  createChamberSpeech(
    'Care Home Closures',
    'Willow Court gave its residents twenty-eight days to find somewhere else to live. The oldest was 101. Nobody can be made to run a business at a loss, but a provider of social care should have to warn the council as soon as it is in difficulty, and not when the removal vans have been booked.',
  ),
  createWestminsterHallSpeech(
    'Careers Advice',
    'Every sixth-former in Northwold is shown how to apply to university. Those who ask about apprenticeships are handed the address of a website. One application system for both would tell young people, more clearly than any speech of ours, that we value the two routes equally.',
  ),
  createWestminsterHallSpeech(
    'Demand-responsive Transport',
    'Our on-demand minibus carried nineteen thousand passengers in its first year, and a third of them had never used local bus services before. The pilot ends in March. It would be a pity to prove that something works and then stop doing it.',
  ),
  createChamberSpeech(
    'Community Pharmacies Bill',
    'A pharmacist trains for five years and is then forbidden to swap two 10 mg tablets for one of 20 mg without a new prescription. The Bill ends that absurdity, and it will save patients many a wasted journey.',
  ),
];

export const MAIDEN_MAIN_SPEECH = createChamberSpeech(
  'Debate on the Address',
  'It is an honour to make my maiden speech as the Member for Northwold and Eastmere. Ours is a country of wide skies and straight drains, where a hill is anything that a cyclist notices.',
  'I spent fourteen years behind a pharmacy counter, and I learned there that people rarely begin with the thing that is really worrying them. I shall try to listen for as long in this place as I did in that one.',
);
