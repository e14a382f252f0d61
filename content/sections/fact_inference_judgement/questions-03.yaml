- id: q_fact_inference_judgement_0051
  difficulty: easy
  skill: reported_view
  statements:
  - text: A bank manager told parents at the seminar that a foreign degree was the safest investment
      they could make.
    category: F
    rationale: Those present could confirm the manager’s words.
  - text: With the rupee weakening, students already abroad will probably need larger loans for
      their second year.
    category: I
    rationale: A future need is predicted from the exchange rate.
  - text: No family should have to mortgage its only house to pay for a one-year course.
    category: J
    rationale: It states what the writer thinks is unacceptable.
  - text: The rush of enquiries about Leipzig suggests that students are becoming more sensitive
      to tuition fees.
    category: I
    rationale: A change of attitude is read from the enquiries.
  distractors:
  - text: JIFI
    distractorType: missed_signal
    rationale: Statement 1 quotes a manager’s opinion, while 3 gives the writer’s own.
  - text: FFFJ
    distractorType: missed_signal
    rationale: Statement 2 is a forecast, 3 is a protest, and 4 interprets enquiries without approving
      of them.
  - text: JFJJ
    distractorType: missed_signal
    rationale: Statement 1 is reported speech, and 2 and 4 both reason from evidence without a
      verdict.
  explanation: Statement 1 contains advice, but ==the adviser is the bank manager==, and the writer
    only reports it. Statement 3 is the writer’s own protest. Statements 2 and 4 go from the exchange
    rate and a rush of enquiries to things not yet known.

- id: q_fact_inference_judgement_0052
  difficulty: hard
  skill: implied_verdict
  statements:
  - text: A coaching centre that prints 40 successful faces from an intake of 6,000 has few other
      successes to show.
    category: I
    rationale: Undisclosed results are deduced from what is advertised.
  - text: Keeping a full year’s fee from a student who left after nine days may be legal, but
      it is not decent.
    category: J
    rationale: The writer calls the practice indecent.
  - text: The centre is bound to refund unused fees, the district consumer forum held in an order
      dated 6 May.
    category: F
    rationale: It reports what the forum held.
  - text: Parents who sign such contracts unread must take their share of the blame.
    category: J
    rationale: It assigns blame to parents.
  distractors:
  - text: FJIF
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, 3 reports an order, and the “must” in 4 assigns blame.
  - text: FJFF
    distractorType: too_strong
    rationale: Statement 1 guesses at unpublished results, and 4 states no rule, only the writer’s
      reproach.
  - text: IJIF
    distractorType: wrong_sense
    rationale: “Bound to” in statement 3 is the forum’s ruling on a duty, and 4 is the writer’s
      own reproach.
  explanation: In statement 3, “is bound to” sounds like a prediction, but it is ==a duty laid
    down in a dated order==. The “must” in 4 has no such source and apportions blame, as 2 does.
    Statement 1 reasons from an advertisement to results that have not been disclosed.

- id: q_fact_inference_judgement_0053
  difficulty: medium
  skill: inferred_present
  statements:
  - text: Recording the last speakers of a language matters more than adding another wing to the
      state museum.
    category: J
    rationale: It ranks two projects by the writer’s values.
  - text: Children in the valley answer their grandparents in Hindi, so the language has perhaps
      two generations left.
    category: I
    rationale: The language’s lifespan is projected from children’s habits.
  - text: An international atlas classes the language as severely endangered, one step short of
      its most serious category for living tongues.
    category: F
    rationale: The atlas’s classification can be looked up.
  - text: Its many borrowed words for boats and nets reveal that the community once lived beside
      a fishing people.
    category: I
    rationale: A forgotten contact is deduced from vocabulary.
  distractors:
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 1 says what matters more, and 4 reconstructs history without evaluating
      it.
  - text: JFFJ
    distractorType: too_strong
    rationale: The two generations in statement 2 are a projection, and 4 is a deduction from
      loanwords.
  - text: FFFI
    distractorType: too_strong
    rationale: No record could settle the priority in statement 1 or the remaining lifespan in
      2.
  explanation: “Reveal” in statement 4 sounds conclusive, but ==the contact is reconstructed from
    borrowed words==. Statement 2 likewise goes beyond what is heard today. Statement 3 reports
    an atlas’s category, and 1 tells you which project the writer values more.

- id: q_fact_inference_judgement_0054
  difficulty: hard
  skill: inferred_past
  statements:
  - text: The English version repeats a misprint found only in the French edition, so the translator
      was not working from the Malayalam.
    category: I
    rationale: The translator’s source is deduced from a shared misprint.
  - text: Borrowed 300 times but renewed by almost nobody, the library’s copies are being either
      finished quickly or abandoned early.
    category: I
    rationale: Readers’ behaviour is concluded from loan records.
  - text: The translation is faithful, graceful and long overdue, in the words of the citation
      read out at the prize ceremony.
    category: F
    rationale: It quotes the prize citation.
  - text: Cutting 60 of the novel’s 340 pages without telling the reader is a liberty that no
      translator is entitled to take.
    category: J
    rationale: It denies that the cut was permissible.
  distractors:
  - text: IFFJ
    distractorType: too_strong
    rationale: The loans in statement 2 are recorded, but what borrowers did with the book is
      concluded from them.
  - text: IIJJ
    distractorType: missed_signal
    rationale: The praise in statement 3 is quoted from a citation and is not the writer’s.
  - text: IFJI
    distractorType: missed_signal
    rationale: Statement 2 reasons from loans, 3 quotes a citation, and 4 objects to the cuts.
  explanation: Statement 2 opens with library data, but ==no record shows how the borrowers read==;
    that part is concluded. Statement 1 traces a source through a misprint. The glowing words
    in 3 are a quotation, whereas the objection in 4 is the writer’s own.

- id: q_fact_inference_judgement_0055
  difficulty: medium
  skill: verdict_with_figures
  statements:
  - text: ₹14,000 a month for a desk beside the coffee machine is more than any freelancer should
      agree to pay.
    category: J
    rationale: It advises against paying the price.
  - text: The operator, having squeezed 120 seats on to a floor meant for 80, owes its members
      an apology.
    category: J
    rationale: Saying that an apology is owed is a reproach.
  - text: Since calls can be overheard from every corner, lawyers would do well to work somewhere
      else.
    category: J
    rationale: “Would do well” gives advice.
  - text: The offer of three free months to anyone who signs this week betrays a shortage of tenants.
    category: I
    rationale: An undisclosed shortage is deduced from the offer.
  distractors:
  - text: FJJF
    distractorType: too_narrow
    rationale: The rent in statement 1 is called excessive, and the shortage in 4 is read from
      a discount.
  - text: FIJI
    distractorType: too_narrow
    rationale: Statements 1 and 2 cite a rent and a seat count only to object to them.
  - text: JIJF
    distractorType: missed_signal
    rationale: Statement 2 demands an apology, while 4 deduces vacancies that nobody has counted.
  explanation: 'Three statements tell someone what to do or what is owed: refuse the rent, apologise,
    work elsewhere. Statement 4 has the most accusing verb, but ==“betrays” here means “reveals”==,
    and the sentence works out a shortage of tenants from a special offer.'

- id: q_fact_inference_judgement_0056
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: Resignations among mothers fell after the factory opened its creche, so the creche probably
      helped them to stay.
    category: I
    rationale: The creche’s effect is concluded from the timing.
  - text: Closing the creche at five, when the shift ends at six, is a ridiculous arrangement.
    category: J
    rationale: “Ridiculous” is the writer’s verdict.
  - text: On her last visit, the labour inspector noted that the rooms were clean and the food
      satisfactory.
    category: F
    rationale: Her report can be consulted.
  - text: With thirty names on the waiting list, the second room is likely to fill as soon as
      it opens.
    category: I
    rationale: Future demand is predicted from the list.
  distractors:
  - text: IFJF
    distractorType: missed_signal
    rationale: Statement 2 ridicules the hours, 3 cites an inspector, and 4 looks ahead from the
      waiting list.
  - text: FFJI
    distractorType: missed_signal
    rationale: Statement 1 proposes a cause, 2 gives an opinion, and the approval in 3 is the
      inspector’s.
  - text: FJFF
    distractorType: too_strong
    rationale: The creche’s effect in statement 1 and the full room in 4 have not been observed.
  explanation: The fall in resignations is recorded, but statement 1 ==goes on to say why it happened==,
    which is an inference. Statement 4 infers future demand. Statement 2 mocks the opening hours,
    and 3 passes on an inspector’s findings.

- id: q_fact_inference_judgement_0057
  difficulty: medium
  skill: recommendation
  statements:
  - text: A manager who sends instructions at midnight forfeits the right to complain about a
      tired team.
    category: J
    rationale: It rules on what such a manager may fairly do.
  - text: In the staff survey, 62 per cent agreed with the statement that their workload was unreasonable.
    category: F
    rationale: It gives a survey figure.
  - text: Sick leave is highest in the teams that email latest, so the night work is taking a
      toll on health.
    category: I
    rationale: Harm to health is concluded from a correlation.
  - text: The obvious course, then, is to hold all messages on the server between eight and eight.
    category: J
    rationale: It recommends a course of action.
  distractors:
  - text: IFFJ
    distractorType: too_strong
    rationale: Statement 1 is a moral ruling, and the toll on health in 3 is concluded from a
      pattern.
  - text: JJFJ
    distractorType: missed_signal
    rationale: “Unreasonable” in statement 2 is the survey’s wording, and 3 goes past the leave
      records to a cause.
  - text: IJIJ
    distractorType: missed_signal
    rationale: Statement 1 censures the manager, whereas 2 counts how many staff ticked a box.
  explanation: “Then” makes statement 4 sound like a deduction, but ==it proposes an action==,
    so it joins statement 1 as a judgement. The true deduction is 3, from sick-leave records to
    a cause. Statement 2 counts opinions without sharing them.

- id: q_fact_inference_judgement_0058
  difficulty: easy
  skill: prediction
  statements:
  - text: As deposit rates keep falling, more households will probably move their savings into
      mutual funds.
    category: I
    rationale: A future shift is predicted from falling rates.
  - text: The jump in small withdrawals each June suggests that many families dip into savings
      for school fees.
    category: I
    rationale: The purpose of the withdrawals is deduced from their timing.
  - text: The bank’s leaflet advises that every family should keep six months’ expenses in reserve.
    category: F
    rationale: The advice is printed in the leaflet.
  - text: A newspaper columnist has called the habit of buying gold a national folly.
    category: F
    rationale: The column can be found and read.
  distractors:
  - text: FJFI
    distractorType: missed_signal
    rationale: Statement 1 is a forecast, 2 explains withdrawals without disapproval, and 4 quotes
      a columnist.
  - text: FIJJ
    distractorType: missed_signal
    rationale: The writer predicts in statement 1, but only passes on other people’s views in
      3 and 4.
  - text: IJJI
    distractorType: missed_signal
    rationale: Statement 2 proposes a reason, while 3 and 4 report a leaflet and a column.
  explanation: Statements 3 and 4 contain advice and scorn, but ==a leaflet and a columnist are
    responsible for them==, so both are facts. In statements 1 and 2 the writer reasons from interest
    rates and withdrawal dates to what households will do and why.

- id: q_fact_inference_judgement_0059
  difficulty: hard
  skill: inferred_present
  statements:
  - text: With 9,000 families on the housing list, keeping finished flats empty for resale is
      hard to defend.
    category: J
    rationale: “Hard to defend” expresses disapproval.
  - text: An owner who leaves a flat unoccupied for a year is liable to double tax under the municipal
      by-laws.
    category: F
    rationale: The liability is stated in the by-laws.
  - text: A third of the meters in the new towers have never turned, so those flats were bought
      as investments and not as homes.
    category: I
    rationale: The buyers’ purpose is deduced from unused meters.
  - text: Owners who have shrugged off two rises in maintenance charges are not going to be moved
      by so small a tax.
    category: I
    rationale: Their response is predicted from past behaviour.
  distractors:
  - text: JFJI
    distractorType: unsupported
    rationale: Statement 3 deduces why the flats were bought and does not say that investing is
      wrong.
  - text: FFJI
    distractorType: missed_signal
    rationale: The disapproval is in statement 1, with “hard to defend”; 3 only works out a motive.
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 1 objects to empty flats, while 4 predicts the owners’ response without
      judging it.
  explanation: Statements 3 and 4 may feel critical, yet one ==deduces a motive== and the other
    predicts a response; neither says what is right. The only verdict is the mild “hard to defend”
    in statement 1. “Liable” in statement 2 describes a by-law.

- id: q_fact_inference_judgement_0060
  difficulty: hard
  skill: inferred_present
  statements:
  - text: Cost, and not habit, is what keeps families cooking on wood, most respondents told the
      district’s energy survey.
    category: F
    rationale: It reports what respondents said.
  - text: Counting 80,000 gas connections as a success, when half have never been refilled, is
      self-congratulation of the emptiest kind.
    category: J
    rationale: It scorns the official claim of success.
  - text: A refill ought to reach the customer within two days of booking, the distributor’s licence
      says.
    category: F
    rationale: The “ought” is part of the licence.
  - text: A household of six that buys two cylinders a year is doing most of its cooking on something
      else.
    category: I
    rationale: Unseen cooking habits are deduced from purchases.
  distractors:
  - text: FIFI
    distractorType: missed_signal
    rationale: Statement 2 mocks the claim of success; it does not work out anything unknown.
  - text: FIJI
    distractorType: missed_signal
    rationale: Statement 2 is the writer’s scorn, whereas the “ought” in 3 is quoted from a licence.
  - text: FJJI
    distractorType: missed_signal
    rationale: Statement 3 reports a delivery standard written in the licence and recommends nothing.
  explanation: Statement 2 argues from figures, but ==its conclusion is contempt, not information==.
    Statement 4 argues from figures to something new, how a household cooks. The causal claim
    in 1 and the “ought” in 3 are reported from a survey and a licence.

- id: q_fact_inference_judgement_0061
  difficulty: easy
  skill: recommendation
  statements:
  - text: Traders have warned the food department that releasing its stock of dal will ruin them.
    category: F
    rationale: That the traders gave this warning can be checked.
  - text: Allowing 8,000 tonnes of dal to spoil in a government warehouse was unforgivable.
    category: J
    rationale: “Unforgivable” condemns the loss.
  - text: The remaining stock should go to school kitchens before any of it is auctioned.
    category: J
    rationale: It recommends who should get the stock first.
  - text: Farmers have bought much more pulse seed this year, so the next harvest is likely to
      be larger.
    category: I
    rationale: The harvest is predicted from seed sales.
  distractors:
  - text: IJIF
    distractorType: missed_signal
    rationale: Statement 1 reports a warning, 3 gives advice, and 4 is a forecast.
  - text: IFJF
    distractorType: too_narrow
    rationale: Statement 1 repeats the traders’ words, 2 condemns the loss it cites, and the harvest
      in 4 is yet to come.
  - text: FFII
    distractorType: too_narrow
    rationale: The tonnage in statement 2 comes with a condemnation, and 3 recommends instead
      of predicting.
  explanation: Statement 1 holds the traders’ prediction, so reporting it is a fact; statement
    4 holds the writer’s, so it is an inference. Statements 2 and 3 ==say what was wrong and what
    should happen next==, the two usual forms of judgement.

- id: q_fact_inference_judgement_0062
  difficulty: medium
  skill: inferred_cause
  statements:
  - text: Fourteen months was far too long for the research station to take in warning growers
      about the leaf disease.
    category: J
    rationale: “Far too long” criticises the delay.
  - text: The disease appeared first in plots beside the nursery, so it seems to have arrived
      on young rubber plants.
    category: I
    rationale: Its route is deduced from where it first appeared.
  - text: Smallholders, who did nothing to bring the infection in, should not be left to pay for
      the spraying.
    category: J
    rationale: It says who ought not to bear the cost.
  - text: Trees that have shed their leaves twice this year should yield noticeably less latex
      next season.
    category: I
    rationale: “Should” expresses an expected result of the leaf loss.
  distractors:
  - text: FIJF
    distractorType: too_narrow
    rationale: Statement 1 complains of the 14 months, and 4 concerns a yield not yet measured.
  - text: FFJI
    distractorType: too_strong
    rationale: Statement 1 ends in criticism, and the route of infection in 2 was not witnessed.
  - text: JFJF
    distractorType: too_strong
    rationale: Statements 2 and 4 start from observations but end on an unseen source and a future
      yield.
  explanation: Test each “should” by replacing it with “is likely to”. ==The swap works in statement
    4 but not in 3==, so 4 is a forecast and 3 a plea. Statement 2 traces the disease to its source,
    and 1 criticises a delay.

- id: q_fact_inference_judgement_0063
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: Milk deliveries dropped as soon as a private dairy opened nearby, so some members are
      probably selling there instead.
    category: I
    rationale: Where the milk went is deduced from the timing.
  - text: With fodder scarce after the drought, the cooperative’s collections are likely to fall
      further by summer.
    category: I
    rationale: A further fall is predicted from the fodder shortage.
  - text: The cooperative’s rules say that members must offer it all the milk they do not use
      at home.
    category: F
    rationale: The rule book would confirm this.
  - text: Its chairwoman, Gayatri Bhosale, called the private dairy’s prices a cynical trick at
      last week’s meeting.
    category: F
    rationale: Her remark was made before witnesses.
  distractors:
  - text: JFFJ
    distractorType: missed_signal
    rationale: Statement 1 blames nobody, 2 is a forecast, and “cynical” in 4 is the chairwoman’s
      word.
  - text: IFIJ
    distractorType: missed_signal
    rationale: Statement 2 looks ahead, while 3 and 4 report a rule and a remark.
  - text: JIIF
    distractorType: unsupported
    rationale: Statement 1 explains a drop without condemning it, and 3 simply states a rule.
  explanation: 'The first two statements ==reason about things nobody has seen==: where the missing
    milk goes and what summer will bring. The last two report a rule and a speech. “Must” and
    “cynical trick” do not make them judgements, since neither is the writer’s.'

- id: q_fact_inference_judgement_0064
  difficulty: medium
  skill: verdict_with_figures
  statements:
  - text: An importer in Incheon rejected the jasmine consignment as substandard and said so in
      writing.
    category: F
    rationale: The written rejection can be produced.
  - text: Airlines that charge ₹310 a kilogram and then leave the boxes in the sun are cheating
      the growers.
    category: J
    rationale: “Cheating” is the writer’s accusation.
  - text: The growers’ insurer assumes, in calculating its premium, that one consignment in twenty
      will spoil.
    category: F
    rationale: The insurer’s assumption appears in its calculation.
  - text: Only the top layer of each box had browned, so the damage came from heat outside and
      not from disease.
    category: I
    rationale: The cause is deduced from the pattern of browning.
  distractors:
  - text: IFFI
    distractorType: too_narrow
    rationale: Statement 1 records a rejection, and the freight rate in 2 is part of an accusation.
  - text: IJFJ
    distractorType: missed_signal
    rationale: Statement 1 reports the importer’s action, and 4 diagnoses the damage without blaming
      anyone.
  - text: FFFJ
    distractorType: missed_signal
    rationale: The blame is in statement 2, with “cheating”; 4 only identifies a physical cause.
  explanation: Statements 2 and 4 both concern heat, but ==one accuses and the other diagnoses==.
    That makes 2 a judgement and 4 an inference. Statements 1 and 3 report an importer’s verdict
    and an insurer’s assumption, each of which exists on paper.

- id: q_fact_inference_judgement_0065
  difficulty: hard
  skill: implied_verdict
  statements:
  - text: Camel milk is wrongly advertised as a cure for diabetes, the food regulator has ruled
      in a notice to three dairies.
    category: F
    rationale: It reports the regulator’s ruling.
  - text: Out of the ₹400 that a litre fetches in the city, the ₹55 paid to herders is hardly
      their due.
    category: J
    rationale: “Hardly their due” says that they deserve more.
  - text: The Bhilwara dairy stopped collecting from two villages because, its letter to them
      explains, the road had become unsafe.
    category: F
    rationale: The stoppage and the stated reason are in the letter.
  - text: A dairy that is installing a powder plant expects more milk than it can sell fresh.
    category: I
    rationale: The dairy’s expectation is read from its investment.
  distractors:
  - text: JJFI
    distractorType: missed_signal
    rationale: “Wrongly” in statement 1 is part of the regulator’s ruling, which the writer only
      reports.
  - text: JIFI
    distractorType: missed_signal
    rationale: Statement 1 reports a ruling, and 2 protests at the herders’ share instead of deducing
      anything.
  - text: FIFF
    distractorType: missed_signal
    rationale: Statement 2 is a complaint about fairness, and the expectation in 4 is deduced,
      not announced.
  explanation: Statement 1 sounds like disapproval until you reach the regulator, whose ruling
    it is. Statement 2 sounds like arithmetic until you reach ==“hardly their due”, the writer’s
    own verdict==. Statement 3 reports a stated reason, and 4 reads an expectation from a purchase.

- id: q_fact_inference_judgement_0066
  difficulty: easy
  skill: prediction
  statements:
  - text: At the present rate of two spans a week, the high-speed viaduct will reach the river
      by December.
    category: I
    rationale: The date is projected from the rate of work.
  - text: The contractor’s newsletter describes the project’s safety record as second to none.
    category: F
    rationale: The newsletter’s wording can be checked.
  - text: Cracks have appeared only in piers cast during May, so the summer heat was probably
      responsible.
    category: I
    rationale: A cause is deduced from which piers cracked.
  - text: Farmers whose fields were cut in two by the line deserve more generous compensation.
    category: J
    rationale: It says what the farmers deserve.
  distractors:
  - text: FFJJ
    distractorType: too_strong
    rationale: The December date in statement 1 is a projection, and “responsible” in 3 names
      a cause, not a culprit.
  - text: FIIF
    distractorType: missed_signal
    rationale: Statement 1 is a forecast, 2 quotes a newsletter, and 4 pleads for the farmers.
  - text: IIJF
    distractorType: missed_signal
    rationale: Statement 2 reports a boast, 3 proposes a cause, and 4 gives the writer’s opinion.
  explanation: A precise date does not make statement 1 a fact, since ==it is calculated from
    the present pace== and has yet to arrive. Statement 3 infers a cause. Statement 2 reports
    the contractor’s self-praise, and 4 argues for better compensation.

- id: q_fact_inference_judgement_0067
  difficulty: hard
  skill: inferred_past
  statements:
  - text: Not one of the 200 missing bicycles had a damaged dock, so whoever took them had a working
      release code.
    category: I
    rationale: The thieves’ method is deduced from the undamaged docks.
  - text: The operator blames careless riders for the losses in a statement posted on its website.
    category: F
    rationale: The posted statement can be read.
  - text: Having lost a fifth of its fleet uninsured, the scheme is in a weak position to survive
      another such year.
    category: I
    rationale: Its prospects are concluded from its losses.
  - text: Billing the last recorded rider ₹9,000 for each machine punishes the wrong people.
    category: J
    rationale: The writer objects that the charge is unjust.
  distractors:
  - text: FFIJ
    distractorType: too_strong
    rationale: The docks in statement 1 were inspected, but the thieves’ code is only a conclusion
      from them.
  - text: IFJJ
    distractorType: wrong_sense
    rationale: “A weak position” in statement 3 estimates the chance of survival and expresses
      no disapproval.
  - text: FFJI
    distractorType: missed_signal
    rationale: Statement 1 is a deduction and 3 an estimate of prospects; the objection comes
      in 4.
  explanation: Statement 1 is so convincing that it feels like a fact, but ==nobody saw a code
    being used==. Statement 3 assesses the scheme’s chances, not its merits. Statement 2 reports
    where the operator puts the blame, and 4 says that the billing is unjust.

- id: q_fact_inference_judgement_0068
  difficulty: medium
  skill: quoted_rule
  statements:
  - text: Pilots must abandon a landing if any boat is inside the marker buoys, the seaplane operator’s
      manual says.
    category: F
    rationale: The instruction is in the manual.
  - text: Landings on the lake were called off on 23 days last year, 17 of them during the fishing
      season.
    category: F
    rationale: The flight log would confirm both counts.
  - text: As the fishing fleet grows each year, such cancellations will become harder to avoid.
    category: I
    rationale: More cancellations are predicted from the fleet’s growth.
  - text: The fishers’ society maintains that the landing strip was unjustly carved out of its
      best waters.
    category: F
    rationale: It reports the society’s position.
  distractors:
  - text: JIIF
    distractorType: unsupported
    rationale: Statement 1 quotes a manual, and 2 gives two counts without saying that one explains
      the other.
  - text: JFJF
    distractorType: missed_signal
    rationale: The “must” in statement 1 is the manual’s, and 3 predicts a difficulty without
      a complaint.
  - text: FIJF
    distractorType: unsupported
    rationale: Statement 2 stops at the numbers, and 3 is a forecast with no blame attached.
  explanation: Statement 2 hints that fishing boats cause the cancellations, but ==it states only
    the counts==. Statement 3 takes the further step and predicts. Statements 1 and 4 give the
    contents of a manual and the position of a society, so they too are facts.

- id: q_fact_inference_judgement_0069
  difficulty: hard
  skill: inferred_cause
  statements:
  - text: Auditors rated the hill road above Kalimpong safe just two months before a section of
      it collapsed.
    category: F
    rationale: The audit’s rating and date are on record.
  - text: Five weeks’ wages would have cleared every drain on that slope, so there is no excuse
      for their neglect.
    category: J
    rationale: “No excuse” condemns the neglect.
  - text: As the slope gave way only below the blocked culvert, bad drainage caused the collapse,
      and not that week’s tremor.
    category: I
    rationale: A cause is chosen by reasoning from where the slope failed.
  - text: Rebuilt to the same design on the same wet ground, the road is not going to last many
      monsoons.
    category: I
    rationale: Its lifespan is predicted from the design and the ground.
  distractors:
  - text: FJIJ
    distractorType: unsupported
    rationale: Statement 4 predicts another collapse but stops short of saying that the rebuilding
      was wrong.
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 2 ends by refusing any excuse, whereas 4 only forecasts the road’s life.
  - text: FFII
    distractorType: missed_signal
    rationale: The wage figure in statement 2 merely sets up the verdict that the neglect is inexcusable.
  explanation: Statement 2 uses “so”, but what follows is blame. Statement 3 uses “bad”, but only
    ==to name a physical cause deduced from the site==. Statement 4 forecasts failure without
    saying who is at fault, and 1 reports an audit’s rating.

- id: q_fact_inference_judgement_0070
  difficulty: medium
  skill: implied_verdict
  statements:
  - text: Permits are changing hands at five times the official fee, so demand for them far exceeds
      the number issued.
    category: I
    rationale: Unmeasured demand is concluded from the resale price.
  - text: Capping electric rickshaws at 2,000 while leaving private cars unlimited is the wrong
      way round.
    category: J
    rationale: It criticises the policy’s priorities.
  - text: The drivers, who got the town to work throughout the bus strike, have been poorly repaid.
    category: J
    rationale: “Poorly repaid” says that they were treated ungratefully.
  - text: Once the cap is enforced, fares from the station should climb, there being no other
      transport after dark.
    category: I
    rationale: “Should” marks an expected result of the cap.
  distractors:
  - text: FFJI
    distractorType: too_strong
    rationale: Statement 1 concludes something about demand, and 2 attacks the cap it describes.
  - text: FJII
    distractorType: missed_signal
    rationale: Statement 1 reasons from a price, and 3 complains of ingratitude instead of deducing
      anything.
  - text: IFII
    distractorType: too_narrow
    rationale: The cap in statement 2 and the strike in 3 are each mentioned in order to criticise
      the town.
  explanation: The writer is not asking for higher fares in statement 4; ==“should climb” is a
    forecast==. Statement 1 reads demand from a resale price. Statements 2 and 3 have no “should”
    at all, yet both find fault with the way drivers are treated.

- id: q_fact_inference_judgement_0071
  difficulty: easy
  skill: recommendation
  statements:
  - text: Offering free blood sugar tests at the factory gate was a thoughtful move by the management.
    category: J
    rationale: “Thoughtful” is the writer’s approval.
  - text: Night workers had the highest readings, which suggests that irregular meals are affecting
      their health.
    category: I
    rationale: A cause is proposed for the readings.
  - text: The canteen ought to stop selling sweet tea at half the price of plain buttermilk.
    category: J
    rationale: It recommends a change in the canteen.
  - text: The company doctor has predicted that one worker in ten will need medication within
      five years.
    category: F
    rationale: The doctor’s prediction is reported, not made, by the writer.
  distractors:
  - text: FIIF
    distractorType: missed_signal
    rationale: Statement 1 compliments the management, and 3 gives advice; neither records nor
      deduces.
  - text: JFIJ
    distractorType: missed_signal
    rationale: Statement 2 proposes a cause, 3 urges a change, and 4 reports a doctor’s forecast.
  - text: FFJJ
    distractorType: missed_signal
    rationale: Statement 1 is praise, 2 is an explanation, and 4 contains no opinion of the writer’s.
  explanation: 'Judgements can approve as well as complain: statement 1 praises and 3 recommends.
    Statement 2 offers an explanation for the night workers’ readings. Statement 4 looks ahead,
    but ==the prediction is the doctor’s==, and that he or she made it is a fact.'

- id: q_fact_inference_judgement_0072
  difficulty: medium
  skill: inferred_present
  statements:
  - text: Few patients referred by the remote eye clinic reach the city hospital, so the journey
      is evidently still a barrier.
    category: I
    rationale: The obstacle is concluded from low attendance.
  - text: A specialist who reviewed 500 of the scans judged one in eight too blurred to be of
      any use.
    category: F
    rationale: The specialist’s tally is on record.
  - text: The software labels each scan as probably healthy or probably diseased before a doctor
      sees it.
    category: F
    rationale: It describes what the software does.
  - text: Nearly all the blurred scans come from one village, where the camera must be out of
      adjustment.
    category: I
    rationale: A faulty camera is deduced from the clustering.
  distractors:
  - text: IJFF
    distractorType: missed_signal
    rationale: “Too blurred” in statement 2 is the specialist’s finding, and the faulty camera
      in 4 is only deduced.
  - text: JJFI
    distractorType: unsupported
    rationale: Statement 1 identifies a barrier without deploring it, and 2 reports a specialist’s
      review.
  - text: JFFF
    distractorType: too_strong
    rationale: Statement 1 offers an explanation, not a verdict, and nobody has yet examined the
      camera in 4.
  explanation: “Judged” in statement 2 and “probably” in 3 describe what a specialist and a program
    do, and both can be checked. In statements 1 and 4 ==the writer supplies an unseen explanation==,
    a difficult journey and a faulty camera, for an observed pattern.

- id: q_fact_inference_judgement_0073
  difficulty: easy
  skill: inferred_present
  statements:
  - text: A circular from the insurer says that hospitals must not charge insured patients more
      than others for the same treatment.
    category: F
    rationale: The circular can be read.
  - text: Billing a patient ₹900 for a pair of disposable gloves is nothing short of robbery.
    category: J
    rationale: “Robbery” expresses the writer’s outrage.
  - text: So many bills stop just below the policy limit that hospitals are probably checking
      the cover before setting charges.
    category: I
    rationale: Hospital practice is deduced from the pattern of bills.
  - text: If claims go on rising at this rate, the insurer will drop some hospitals from its network.
    category: I
    rationale: The insurer’s response is predicted from a trend.
  distractors:
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 2 is an outburst, 3 is a deduction from bills, and 4 is a neutral forecast.
  - text: JFFI
    distractorType: missed_signal
    rationale: The “must” in statement 1 is the insurer’s, the outrage in 2 is the writer’s, and
      3 goes beyond the bills.
  - text: JJIF
    distractorType: missed_signal
    rationale: Statement 1 reports a circular, and 4 describes something that has not happened.
  explanation: Statement 3 suggests sharp practice, but it ==says what is probably happening,
    not that it is wrong==, so it is an inference like the forecast in 4. Statement 2 does call
    a charge wrong. Statement 1 reports an instruction.

- id: q_fact_inference_judgement_0074
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: A nutrition programme is to be valued for the children it helps, not for the registers
      it fills.
    category: J
    rationale: It lays down how a programme ought to be valued.
  - text: Forty children in one register gained exactly 200 grams every month, so the entries
      were made without any weighing.
    category: I
    rationale: Invented entries are deduced from their regularity.
  - text: The district’s own review concedes that its figures are too good to be true.
    category: F
    rationale: The concession is in the review.
  - text: To have one worker weigh, feed and teach 45 children for ₹6,500 a month is asking too
      much.
    category: J
    rationale: “Asking too much” is a verdict on the workload.
  distractors:
  - text: JIFF
    distractorType: too_narrow
    rationale: The numbers in statement 4 can be checked, but “asking too much” is the writer’s
      protest.
  - text: IIFF
    distractorType: missed_signal
    rationale: Statement 1 sets a standard of value, and 4 ends by protesting at the workload.
  - text: IIFJ
    distractorType: missed_signal
    rationale: Statement 1 says how programmes ought to be assessed and draws on no evidence.
  explanation: 'Statement 1 is a principle: ==“is to be valued” means “ought to be valued”==.
    Statement 4 lists figures and then protests. Statement 2 accuses nobody directly; it deduces
    from impossible regularity that no weighing took place. Statement 3 reports an admission.'

- id: q_fact_inference_judgement_0075
  difficulty: easy
  skill: reported_view
  statements:
  - text: Calls to the legal helpline double after each radio advertisement, so many people probably
      do not otherwise know of it.
    category: I
    rationale: Public ignorance is concluded from the spikes in calls.
  - text: A helpline for working people that shuts at five in the afternoon is badly designed.
    category: J
    rationale: “Badly designed” is the writer’s criticism.
  - text: A retired judge praised the volunteers as the conscience of the profession at their
      annual dinner.
    category: F
    rationale: The judge’s praise was spoken in public.
  - text: The helpline’s budget assumes that the number of calls will rise by a quarter next year.
    category: F
    rationale: The assumption is written in the budget.
  distractors:
  - text: IFJI
    distractorType: missed_signal
    rationale: The criticism in statement 2 is the writer’s, while 3 and 4 report a speech and
      a budget.
  - text: FJJI
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, and the praise in 3 and the forecast in 4 are other
      people’s.
  - text: FFFF
    distractorType: too_strong
    rationale: Statement 1 goes beyond the call logs, and 2 passes a verdict on the hours.
  explanation: Statements 3 and 4 contain praise and a forecast, but ==you could check them against
    a speech and a budget==. Statement 1 concludes something about public awareness from call
    patterns, and statement 2 is the writer’s criticism of the opening hours.

- id: q_fact_inference_judgement_0076
  difficulty: hard
  skill: checkable_record
  statements:
  - text: Video hearings are a poor substitute for a day in court, according to 71 of the 90 prisoners
      whom researchers questioned.
    category: F
    rationale: It reports how many prisoners held this view.
  - text: Bail was granted in 22 per cent of video hearings and 35 per cent of those held in person,
      a gap of 13 points.
    category: F
    rationale: It compares recorded rates and offers no explanation.
  - text: Saving the cost of a police van is not reason enough to decide someone’s liberty over
      a flickering screen.
    category: J
    rationale: It weighs a saving against liberty and finds it wanting.
  - text: Prisoners who never once interrupt a twenty-minute hearing about themselves are not
      following much of what is said.
    category: I
    rationale: Their understanding is concluded from their silence.
  distractors:
  - text: FIJI
    distractorType: unsupported
    rationale: Statement 2 measures a gap but does not claim that video hearings caused it.
  - text: JFJI
    distractorType: missed_signal
    rationale: The opinion in statement 1 is attributed to 71 prisoners, and that count can be
      checked.
  - text: JIFI
    distractorType: missed_signal
    rationale: Statements 1 and 2 report a survey and two rates, while 3 says what counts as a
      good enough reason.
  explanation: Statement 2 tempts you to supply a cause, but ==the writer gives only the two rates
    and their difference==. Statement 1 counts prisoners’ opinions. Statement 4 does go beyond
    observation, from silence to incomprehension, and 3 rejects a justification as inadequate.

- id: q_fact_inference_judgement_0077
  difficulty: medium
  skill: quoted_rule
  statements:
  - text: Most users accept the privacy notice within four seconds, so they cannot be reading
      its 3,000 words.
    category: I
    rationale: What users read is deduced from how fast they click.
  - text: The draft privacy law says that consent must be free, informed and as easy to withdraw
      as to give.
    category: F
    rationale: The draft’s wording can be checked.
  - text: An industry group has calculated that compliance will cost small firms about ₹2 lakh
      each.
    category: F
    rationale: It reports a calculation made by the group.
  - text: On the shopping app’s consent screen, the button for refusing is smaller and paler than
      the one for accepting.
    category: F
    rationale: Anyone who opens the screen can compare the buttons.
  distractors:
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 deduces without scolding, and the calculation in 3 is the industry
      group’s.
  - text: JJFF
    distractorType: missed_signal
    rationale: Statement 1 finds no fault with users, and the “must” in 2 is the draft law’s.
  - text: IJIF
    distractorType: missed_signal
    rationale: Statements 2 and 3 report a draft and a costing; the writer neither demands nor
      calculates.
  explanation: Statements 2 and 3 are facts about what a draft law and an industry group say.
    Statement 4 describes two buttons without commenting on them. Only statement 1 ==reasons from
    four seconds to what users cannot be doing==, so it is an inference.

- id: q_fact_inference_judgement_0078
  difficulty: easy
  skill: prediction
  statements:
  - text: Since the evening courts clear more cases than they receive, their backlog should disappear
      within two years.
    category: I
    rationale: “Should” marks a projection from the disposal rate.
  - text: The clerks’ union has called the longer hours exploitative and demanded extra pay.
    category: F
    rationale: The union’s complaint is on record.
  - text: Fewer witnesses fail to appear in the evening, presumably because they need not miss
      a day’s work.
    category: I
    rationale: A reason is proposed for the better attendance.
  - text: Every district with unfilled judgeships should adopt the scheme as soon as it can.
    category: J
    rationale: Here “should” recommends.
  distractors:
  - text: FJIJ
    distractorType: missed_signal
    rationale: Statement 1 projects a future result, and “exploitative” in 2 is the union’s word.
  - text: FFJF
    distractorType: missed_signal
    rationale: Statement 1 is a projection, 3 proposes a reason, and 4 is advice.
  - text: IJJF
    distractorType: missed_signal
    rationale: Statement 2 reports a complaint, 3 explains without approving, and 4 is the writer’s
      recommendation.
  explanation: The two uses of “should” differ. In statement 1 it means ==“is expected to”==;
    in statement 4 it means “ought to”. Statement 3 guesses at why witnesses turn up, and 2 reports
    a union’s complaint without joining in.

- id: q_fact_inference_judgement_0079
  difficulty: medium
  skill: implied_verdict
  statements:
  - text: Grocers who gave the neighbourhood credit for thirty years deserve better than to be
      dropped for a discount code.
    category: J
    rationale: It says what the grocers deserve.
  - text: The delivery firm sells milk below the wholesale price, so it must be counting on other
      goods for its profit.
    category: I
    rationale: The firm’s strategy is deduced from a price.
  - text: Analysts hired by the firm expect a quarter of nearby shops to close, its share prospectus
      discloses.
    category: F
    rationale: The prospectus contains this expectation.
  - text: A warehouse that sends out 900 motorcycles a day is out of place in a residential lane.
    category: J
    rationale: “Out of place” objects to the location.
  distractors:
  - text: FIIJ
    distractorType: missed_signal
    rationale: Statement 1 sides with the grocers, and the forecast in 3 is disclosed in a prospectus.
  - text: FJFJ
    distractorType: wrong_sense
    rationale: Statement 1 is an appeal to loyalty, and “must” in 2 introduces a deduction.
  - text: JJIJ
    distractorType: missed_signal
    rationale: Statement 2 works out a strategy, whereas 3 only reports what analysts expect.
  explanation: “Deserve better” and “out of place” ==express disapproval without any “should”==,
    so statements 1 and 4 are judgements. The “must” in statement 2 is a deduction about the firm’s
    strategy, and 3 reports an expectation printed in a prospectus.

- id: q_fact_inference_judgement_0080
  difficulty: hard
  skill: inferred_present
  statements:
  - text: Found only in the red paint of all five toy brands tested, the lead entered through
      a pigment supplier they share.
    category: I
    rationale: A common source is deduced from the results.
  - text: Two of the five were unfit for children under the national standard, exceeding its lead
      limit threefold.
    category: F
    rationale: A measured level is compared with a published limit.
  - text: The makers should have known better, the testing laboratory’s director remarked when
      she released the results.
    category: F
    rationale: It reports the director’s remark.
  - text: At the failure rate in this sample, several thousand unsafe toys are sitting in the
      city’s shops today.
    category: I
    rationale: A citywide number is estimated from a sample.
  distractors:
  - text: IJFI
    distractorType: wrong_sense
    rationale: “Unfit” in statement 2 means over a published limit, which a test can establish.
  - text: IJFF
    distractorType: too_strong
    rationale: Statement 2 applies a fixed standard, and the thousands in 4 are estimated, not
      counted.
  - text: IFJF
    distractorType: missed_signal
    rationale: The reproach in statement 3 is the director’s, and 4 extends a sample to toys never
      tested.
  explanation: “Unfit” sounds like an opinion, but statement 2 ==defines it by a measurable limit==,
    so it is a fact, as is the quotation in 3. Statements 1 and 4 go beyond the test, to a supplier
    that was not examined and to toys that were not sampled.
