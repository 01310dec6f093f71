import { createCompany } from './createCompany';
import { deleteAccount } from './deleteAccount';
import { resumeCompanyDeletions } from './resumeCompanyDeletions';
import { updateCompany } from './updateCompany';

export const accountFunctions = { createCompany, deleteAccount, resumeCompanyDeletions, updateCompany };
