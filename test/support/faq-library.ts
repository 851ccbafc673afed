import { buildFaq } from './resource-builders.ts'

/** Many of these share more words with "who pays tax on lawyer fees" than the FAQ that answers it. */
const ANSWERS_BY_QUESTION = {
  'Who pays the late fee on a return?':
    'The person who files the return late pays the fee.',
  'Who pays tax on imported goods?':
    'The importer pays integrated tax at customs.',
  'Who pays tax on food ordered through an app?':
    'The platform pays the tax for the restaurant.',
  'Who pays tax after a proprietor dies?':
    'The heir pays it out of the estate.',
  'Who pays the fees of a special audit?':
    'The Commissioner pays the fees of the auditor.',
  'Who pays tax on goods sold by an agent?':
    'The agent and the principal are both liable.',
  'Is there tax on school fees?':
    'Schools charge no tax on fees up to the higher secondary level.',
  'Is there tax on coaching fees?': 'Coaching centres pay tax on their fees.',
  'Is there tax on club membership fees?':
    'A club pays tax on the fees of its members.',
  'Is there tax on bank processing fees?':
    'Banks pay tax on processing fees, though not on interest.',
  'Is there tax on parking fees?': 'Parking lots pay tax on their fees.',
  'Is there tax on toll fees?':
    'Access to a road on payment of a toll is exempt.',
  'Is there tax on hospital fees?': 'Health care by a hospital is exempt.',
  'What are the fees for an advance ruling?':
    'The applicant pays a fee under both the central and the State Act.',
  'What are the fees for a tribunal appeal?':
    'The fee depends on the tax in dispute.',
  'Are there fees for registration?': 'Registration on the portal is free.',
  'Can I pay tax in instalments?':
    'The Commissioner may allow monthly instalments.',
  'Can I pay tax in cash at a bank?':
    'Small amounts can be paid over the counter.',
  'Can credit be used to pay late fees?':
    'Late fees are paid from the cash ledger only.',
  'When do I pay tax on an advance?':
    'Tax on an advance for services is due when it is received.',
  'What if I pay tax under the wrong head?':
    'Pay the right tax and claim a refund of the other.',
  'What interest applies if I pay tax late?':
    'Interest runs from the day after the due date.',
  'Do farmers pay tax on crops?':
    'A farmer need not register to sell his own produce.',
  'Do employees pay tax on salary?': 'Work for an employer is not a supply.',
  'Do exporters pay tax?': 'Exports are zero rated.',
  'What is the composition scheme?':
    'Small businesses pay a flat share of turnover.',
  'Can a composition dealer sell to another State?':
    'Outward inter-State supplies are not allowed.',
  'When is an e-way bill needed?':
    'It is needed before moving a consignment above the limit.',
  'Can an e-way bill be cancelled?':
    'It can be cancelled within a day of generation.',
  'What is a bill of supply?': 'It replaces the invoice for exempt supplies.',
  'What is a credit note?': 'It reduces the value of an earlier invoice.',
  'What is a debit note?': 'It increases the value of an earlier invoice.',
  'How long must accounts be kept?':
    'They are kept for six years after the annual return is due.',
  'What is aggregate turnover?':
    'It is the value of all supplies under one PAN.',
  'What is a casual taxable person?':
    'It is someone who trades occasionally where he has no premises.',
  'How is a registration cancelled?':
    'Apply on the portal with details of closing stock.',
  'How is a cancelled registration restored?':
    'File the pending returns and apply for revocation.',
  'What is an annual return?': 'It sums up the returns of a financial year.',
  'What is a final return?': 'It is filed once a registration is cancelled.',
  'Is a nil return compulsory?':
    'A return is due even when there were no supplies.',
  'What is blocked credit?':
    'Credit is denied on certain purchases, such as most cars.',
  'What is an inverted duty structure?':
    'Inputs bear a higher rate than outputs.',
  'What is a letter of undertaking?':
    'It allows exports without integrated tax.',
  'What are deemed exports?':
    'They are notified supplies in which the goods stay in India.',
  'What is job work?':
    "It is a process applied to another registered person's goods.",
  'What is a mixed supply?': 'Separate items are sold together for one price.',
  'What is a composite supply?':
    'Naturally bundled items take the rate of the principal one.',
  'What is the place of supply of a hotel room?':
    'It is where the hotel stands.',
  'When can goods be detained?':
    'They can be detained when they move without proper documents.',
  'What is provisional attachment?':
    'Property is held to protect revenue during proceedings.',
  'What is scrutiny of returns?':
    'An officer checks a return and asks about discrepancies.',
  'What is anti-profiteering?':
    'A cut in the rate must reach the buyer as a lower price.',
  'Is the sale of land a supply?': 'The sale of land is outside GST.',
  'Reverse charge on raw cotton':
    'A registered buyer accounts for cotton bought from a grower.',
}

export const LEGAL_SERVICES_FAQ = buildFaq('legal-services', {
  title: 'Reverse charge on legal services',
  text: 'A business entity that engages an advocate must account for GST itself.',
})

export const OTHER_FAQS = Object.entries(ANSWERS_BY_QUESTION).map(
  ([title, text], index) => buildFaq(`general-${index + 1}`, { title, text }),
)
