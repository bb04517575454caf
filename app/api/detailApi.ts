import type { BillDetail, BillStage, BillType } from '@/model/activity/bill';
import type { QuestionDetail } from '@/model/activity/question';
import { getBillDetail, getBillStages, getBillTypes } from './bills/bills';
import type { CreateClient } from './http/client';
import { getQuestionDetail } from './questions/questionDetail';

/** The details of one written question or bill. */
export interface DetailApi {
  getQuestionDetail(questionId: number, signal?: AbortSignal): Promise<QuestionDetail>;
  getBillDetail(billId: number, signal?: AbortSignal): Promise<BillDetail>;
  /** Returns the stages in procedural order. */
  getBillStages(billId: number, signal?: AbortSignal): Promise<BillStage[]>;
  getBillTypes(signal?: AbortSignal): Promise<BillType[]>;
}

export function createDetailApi(createClient: CreateClient): DetailApi {
  return {
    getQuestionDetail: (questionId, signal) => getQuestionDetail(createClient(signal), questionId),
    getBillDetail: (billId, signal) => getBillDetail(createClient(signal), billId),
    getBillStages: (billId, signal) => getBillStages(createClient(signal), billId),
    getBillTypes: (signal) => getBillTypes(createClient(signal)),
  };
}
