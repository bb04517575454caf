import { getCyclicItem, getHash } from '../hash';
import { isFemaleId } from '../portraits/appearance';

function splitList(text: string): string[] {
  return text.trim().split(/\s+/);
}

const FEMALE_FIRST_NAMES = splitList(`
  Abigail Adaeze Aileen Amara Annika Bethan Bronwen Camille Carys Cecily Clara Corinne Daphne
  Delia Eilidh Elspeth Esther Farah Fenella Frances Freya Greta Hester Ingrid Iris Isobel Jocelyn
  Keira Leila Lydia Mabel Maeve Marisa Meera Miriam Morag Naomi Nell Noor Orla Phoebe Rhona Rosa
  Sabrina Selma Sunita Tabitha Thea Una Verity Yasmin`);

const MALE_FIRST_NAMES = splitList(`
  Aidan Alun Anil Arthur Barnaby Bilal Caleb Cormac Declan Dev Duncan Edmund Elliot Emeka Euan
  Felix Fergus Fraser Gideon Hamish Hassan Hugo Idris Isaac Ivor Jasper Joel Kieran Kofi Laurence
  Leon Magnus Marcus Milo Niall Nikhil Omar Oscar Piers Rafael Reuben Rhodri Rohan Rufus Seth
  Silas Tariq Theo Vikram Wilfred`);

const SURNAME_STEMS = splitList(`
  Aber Ack Ains Amber Bant Birt Brack Brem Cald Chad Clat Corn Dack Dray Dun Eller Emmer Fair Farn
  Frith Gald Gart Hart Hask Hether Ick Inger Jer Kel Kest Lang Lath Mabb Mel Nether Nor Ock Orme
  Pem Pick Rad Rush Sall Shel Tal Thack Under Ver Wain Yard`);

const SURNAME_ENDINGS = splitList(
  'bourne by combe cott dale den field ham low shaw stone wick worth',
);

const WHOLE_SURNAMES = splitList(`
  Abara Adeyinka Banerji Bevington Castellano Chaudhary Cheung Costigan Dhaliwal Donnachie Eze
  Fitzmaurice Gillanders Grewal Haddad Iqbal Jankowski Kaplan Kowalczyk Lindqvist MacAskie Mahlangu
  McCorrie Mensah Mirchandani Nakamura Nwosu Okonjo Papadakis Prydderch Qadri Rahimi Rosenthal
  Sandhar Takhar Uzor Vaswani Wojcik Yilmaz Zielinski`);

const TOWN_STEMS = splitList(`
  Alder Ansel Barrow Bex Bram Calder Carrow Chal Cran Dar Dun Eller Fal Fern Gar Glas Hal Haver Ink
  Kel Kings Lang Lyd Mar Mel Nether Oak Orr Pen Quen Raven Ros Sal Sedge Stan Thorn Ull Wen Whit
  Wyn Yar`);

const TOWN_ENDINGS = splitList(`
  beck bridge brook chester cliffe croft fleet gate haven holme hurst leigh march minster stead
  thorpe wade`);

const SEAT_SUFFIXES = ['North', 'South', 'East', 'West', 'Central', 'Valley'];

export function generateName(memberId: number): { firstName: string; surname: string } {
  const firstNames = isFemaleId(memberId) ? FEMALE_FIRST_NAMES : MALE_FIRST_NAMES;
  // The stem and ending counts are coprime, so consecutive ids give distinct surnames.
  const surname =
    memberId % 9 === 0
      ? getCyclicItem(WHOLE_SURNAMES, memberId / 9)
      : getCyclicItem(SURNAME_STEMS, memberId * 7) + getCyclicItem(SURNAME_ENDINGS, memberId);
  return { firstName: getCyclicItem(firstNames, Math.floor(memberId / 2) * 11), surname };
}

function generateTownName(index: number): string {
  return getCyclicItem(TOWN_STEMS, index) + getCyclicItem(TOWN_ENDINGS, index);
}

/** Names are distinct for 697 consecutive ids. */
export function generateSeatName(seatId: number): string {
  const town = generateTownName(seatId);
  const variant = getHash(seatId, 21);
  if (variant % 3 === 0) return town;
  return variant % 3 === 1
    ? `${town} ${getCyclicItem(SEAT_SUFFIXES, getHash(seatId, 22))}`
    : `${town} and ${generateTownName(seatId + 1 + (variant % 600))}`;
}
