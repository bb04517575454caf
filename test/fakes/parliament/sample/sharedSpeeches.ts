import {
  createChamberSpeech,
  createColumnMarker,
  createOralQuestion,
  createWestminsterHallSpeech,
  type SpeechText,
} from './speechText';

/** Speeches that any backbencher could make about the seat with the given name. */
export const SHARED_SPEECHES: ((seatName: string) => SpeechText)[] = [
  (seatName) =>
    createWestminsterHallSpeech(
      'Banking Hubs',
      `The last bank in the largest town in ${seatName} closed in the spring. Market traders now drive twelve miles to pay in their takings, and they do their own shopping while they are there, so the high street loses twice.`,
      `We have been told that we do not qualify for a hub because a cash machine survives at the petrol station. ${createColumnMarker(34)}A cash machine cannot register a power of attorney. Will the Minister ask the regulator to look again at the test?`,
    ),
  (seatName) =>
    createChamberSpeech(
      'Special Educational Needs',
      `Parents in ${seatName} wait an average of forty weeks for a plan that the law says should take twenty. For a five-year-old, that is most of the time that they have spent at school.`,
      'Teachers are not asking for another reorganisation. They are asking for educational psychologists and speech therapists who can visit before a difficulty becomes a crisis. I hope that the Minister will say how many are in training.',
    ),
  (seatName) =>
    createOralQuestion(
      'Mobile Coverage',
      4,
      `What steps she is taking to improve mobile phone coverage in ${seatName}.`,
    ),
  (seatName) =>
    createChamberSpeech(
      'River Water Quality',
      `Every Saturday, volunteers in ${seatName} test the river at eleven points and publish what they find. Their records are now more complete than the regulator’s, which is a credit to them and to nobody else.`,
      `Storm overflows are part of the problem, and so is run-off from roads and fields. ${createColumnMarker(517)}We need one plan for each catchment, with one body that is answerable for it.`,
    ),
  (seatName) =>
    createChamberSpeech(
      'Business of the House',
      `The youth brass band from ${seatName} has won its national final, after rehearsing all year in a borrowed garage. Will the Leader of the House congratulate the players, and find time for a debate on music teaching?`,
    ),
  (seatName) =>
    createWestminsterHallSpeech(
      'Hospice Funding',
      `The hospice that serves ${seatName} raises two thirds of its income from charity shops, legacies and sponsored walks. We would not fund a maternity ward in that way.`,
      'Its nurses keep hundreds of people a year out of hospital, in the place where they wish to be. The report <em>Time to Care</em> asks only for contracts that last three years and rise with costs, and I commend it to the Minister.',
    ),
  (seatName) =>
    createChamberSpeech(
      'Small Businesses: Late Payment',
      `A joinery firm in ${seatName} waited 130 days to be paid for fitting out a hotel. The owner remortgaged her house to meet the wages. In effect, she was lending money, interest free, to a company two hundred times the size of her own.`,
      'Small suppliers already have the right to charge interest, but they dare not use it. Publishing payment times in annual reports would let reputation do what the law has not.',
    ),
  (seatName) =>
    createChamberSpeech(
      'Topical Questions',
      `Step-free access at the main station in ${seatName} was promised six years ago. Wheelchair users still travel to the next stop and come back on the other line. When will the lifts be built?`,
    ),
  (seatName) =>
    createWestminsterHallSpeech(
      'Rural Crime',
      `Thieves took the guidance systems from nine tractors in ${seatName} in a single night, a week before harvest. This is organised crime, and the equipment is often abroad before the statement has been taken.`,
      'Our rural policing team is excellent, but it consists of four officers. Forensic marking at the factory would help them more than any number of leaflets.',
    ),
  (seatName) =>
    createOralQuestion(
      'GP Appointments',
      9,
      `What recent assessment he has made of waiting times for GP appointments in ${seatName}.`,
    ),
  (seatName) =>
    createChamberSpeech(
      'Affordable Housing',
      `A newly qualified teacher in ${seatName} would need eleven times her salary to buy an average home. People here are not opposed to building. They object when the houses arrive and the promised surgery and school do not.`,
      `Our community land trust has built eighteen homes for local rent without a single objection. ${createColumnMarker(866)}There is a lesson in that for all of us.`,
    ),
  (seatName) =>
    createWestminsterHallSpeech(
      'Road Maintenance',
      `One stretch of road in ${seatName} has been patched fourteen times in three years. Engineers know that resurfacing it once would have been cheaper, but emergency money can be spent only on emergencies. Longer budgets would give us better roads for the same outlay, and I hope that the Minister will make that case to the Treasury.`,
    ),
  (seatName) =>
    createChamberSpeech(
      'Grid Connections',
      `A dairy in ${seatName} has the roof, the capital and the planning permission for solar panels, and has been offered a connection in nine years’ time. Ahead of it in the queue are projects that exist only on paper.`,
      'Whatever view Members take of energy policy, they can surely agree that those who are ready to build should go first.',
    ),
  (seatName) =>
    createWestminsterHallSpeech(
      'Grassroots Sport',
      `Girls’ football in ${seatName} has grown from two teams to seventeen, and they share one changing room with no hot water. School pitches stand locked every evening for want of a caretaker. Opening them would be the quickest and cheapest sports programme that this country has ever had.`,
    ),
  (seatName) =>
    createChamberSpeech(
      'Engagements',
      `The volunteer search and rescue team in ${seatName} answered ninety calls last year, and its members buy their own boots. Will the Prime Minister thank them, and meet me to discuss the cost of their equipment?`,
    ),
  (seatName) =>
    createChamberSpeech(
      'Fraud: Older People',
      `A widower in ${seatName} lost his savings to a caller who knew his name, his bank and the date of his wife’s funeral. He was too ashamed to tell his daughter for a month.`,
      'His bank refunded him, which was right. The telephone network that carried the call, and displayed the bank’s own number, bore no cost at all. Responsibility should lie wherever the fraud could have been stopped.',
    ),
  (seatName) =>
    createWestminsterHallSpeech(
      'Public Swimming Pools',
      `One child in four leaves primary school in ${seatName} unable to swim a length. Our pool was built in 1974 and spends more on heating than on staff. A modest grant for a new boiler and a pool cover would keep it open for another generation.`,
    ),
  (seatName) =>
    createOralQuestion(
      'Court Waiting Times',
      2,
      `What steps she is taking to reduce waiting times at the courts that serve ${seatName}.`,
    ),
];

export const CHAIR_SPEECHES = [
  createChamberSpeech(
    'Speaker’s Statement',
    'Before we come to the urgent question, I remind Ministers that important announcements should be made to this House first. Members are sent here to question them, and cannot do so by reading the morning papers.',
  ),
  createChamberSpeech(
    'Flood Resilience Bill',
    'Order. More than thirty Members wish to speak, so there will be a limit of five minutes on Back-Bench speeches, with immediate effect.',
  ),
  createChamberSpeech(
    'Points of Order',
    'I am grateful to the hon. Member for giving notice of her point of order. The content of answers is not a matter for the Chair, but she has put her concern on the record, and those on the Treasury Bench will have heard it.',
  ),
  createChamberSpeech(
    'Engagements',
    'Order. I want to hear the question, and so do the hon. Gentleman’s constituents.',
  ),
  createChamberSpeech(
    'Youth Parliament',
    'I am sure that the whole House will join me in welcoming the members of the Youth Parliament who are in the Gallery today. I am told that they keep to their time limits, and I commend their example.',
  ),
];

export const LORDS_SPEECH: SpeechText = {
  title: 'Ancient Woodland',
  venue: 'Lords Chamber',
  text: 'My Lords, an oak that was standing at the time of the Armada cannot be replaced by planting a hundred saplings somewhere else. Will the Minister undertake to complete the inventory of ancient woodland this year?',
};
