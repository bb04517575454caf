import type { CalendarDate } from '@/model/dates/calendarDate';
import type { RoleRecord } from '../records/member';

type RoleRow = [name: string, startDate: CalendarDate, endDate?: CalendarDate, detail?: string];

export function createRoles(kind: RoleRecord['kind'], rows: RoleRow[]): RoleRecord[] {
  return rows.map(([name, startDate, endDate, detail]) => ({
    kind,
    name,
    startDate,
    endDate,
    detail,
  }));
}

export function createMainRoles(): RoleRecord[] {
  return [
    ...createRoles('committee', [
      ['Health and Social Care Committee', '2020-03-02', '2022-10-25'],
      ['Transport Committee', '2024-09-11', undefined, 'Chair'],
      ['Community Pharmacies Bill', '2021-06-09', '2021-07-01'],
      ['Liaison Committee (Commons)', '2024-12-04'],
      ['Drainage Boards Bill', '2023-02-22'],
      ['Petitions Committee', '2020-03-02', '2021-11-15'],
    ]),
    ...createRoles('opposition', [
      ['Shadow Minister (Local Transport)', '2022-10-27', '2024-05-30', 'Department for Transport'],
    ]),
    ...createRoles('other', [
      ['Member, Speaker’s Advisory Committee on Works of Art', '2025-01-14'],
    ]),
  ];
}

export function createVeteranRoles(): RoleRecord[] {
  return [
    ...createRoles('committee', [
      ['Agriculture Committee', '1983-12-12', '1987-05-15'],
      ['Procedure Committee', '2024-10-21'],
      ['Procedure Committee', '2020-03-02', '2024-05-30', 'Chair'],
      ['Public Accounts Committee', '2005-07-13', '2010-04-12'],
      ['Statutory Instruments (Joint Committee)', '1984-02-01', '1988-11-15'],
      ['Environment, Food and Rural Affairs Committee', '2010-06-10', '2015-03-30', 'Chair'],
      ['Liaison Committee (Commons)', '2010-07-19', '2015-03-30'],
      ['Liaison Committee (Commons)', '2020-05-20', '2024-05-30'],
      ['Committee on Standards', '2015-09-09', '2017-05-03'],
      ['Ecclesiastical Committee', '2020-03-09'],
      ['Panel of Chairs', '2020-01-15'],
      ['Administration Committee', '2006-01-16', '2009-03-02'],
      ['Inland Waterways Bill', '2012-05-23'],
      ['Allotments Bill', '2014-01-29'],
      ['Rural Broadband Bill', '2016-10-12', '2016-11-01'],
      ['Hedgerows (Protection) Bill', '2022-11-30'],
      ['Heritage Railways Bill', '2023-03-15', '2023-03-22'],
    ]),
    ...createRoles('government', [
      ['Assistant Whip', '1988-07-26', '1990-07-23', 'HM Treasury'],
      [
        'Parliamentary Under-Secretary',
        '1990-07-23',
        '1993-05-27',
        'Department of the Environment',
      ],
      [
        'Minister of State',
        '1993-05-27',
        '1997-05-01',
        'Ministry of Agriculture, Fisheries and Food',
      ],
    ]),
    ...createRoles('opposition', [
      ['Shadow Minister (Rural Affairs)', '1997-06-19', '2001-09-14'],
      ['Shadow Leader of the House of Commons', '2001-09-14', '2005-05-05'],
    ]),
    ...createRoles('other', [
      ['Member, House of Commons Commission', '2001-10-15', '2005-05-05'],
      ['Member, Public Accounts Commission', '2020-06-23'],
    ]),
  ];
}
