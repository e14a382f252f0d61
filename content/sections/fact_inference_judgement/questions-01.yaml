- id: q_fact_inference_judgement_0001
  difficulty: easy
  skill: reported_view
  statements:
  - text: A millers’ association has described the new duty on imported lentils as a reckless
      experiment.
    category: F
    rationale: The association’s words are on record, whether or not they are fair.
  - text: Announcing the duty while cargoes were already at sea was shabby treatment of honest
      importers.
    category: J
    rationale: “Shabby treatment” is the writer’s own disapproval.
  - text: With fewer ships now booked for the winter, lentils are likely to cost more by February.
    category: I
    rationale: A future price is worked out from present bookings.
  - text: Customs cleared 62,000 tonnes of lentils at the port in the month before the duty began.
    category: F
    rationale: Customs records would confirm the tonnage.
  distractors:
  - text: FIJF
    distractorType: missed_signal
    rationale: Statement 2 condemns the timing of the duty, while 3 forecasts a price without
      condemning anything.
  - text: IIIF
    distractorType: missed_signal
    rationale: Statement 1 reports what the millers said and 2 passes a verdict; neither works
      out an unknown.
  - text: IJJF
    distractorType: missed_signal
    rationale: Statement 1 is a report of the millers’ words, and 3 predicts dearer lentils without
      calling that good or bad.
  explanation: Two statements contain harsh words, but only one contains the writer’s. “Reckless”
    in statement 1 ==belongs to the millers==, so reporting it is a fact; “shabby” in 2 is the
    writer’s verdict. Statement 3 reasons from bookings to future prices, and 4 is a customs figure.

- id: q_fact_inference_judgement_0002
  difficulty: medium
  skill: quoted_rule
  statements:
  - text: Under the estate’s wage agreement, a tapper must be paid extra for every tree beyond
      the first 400.
    category: F
    rationale: The agreement can be read to see whether it says this.
  - text: The estate near Kottayam employed 85 tappers last season, against 140 a decade earlier.
    category: F
    rationale: Both numbers would appear in the payroll.
  - text: In its annual report, the company predicts that a third of its trees will go untapped
      next year.
    category: F
    rationale: The claim is that the report makes this prediction, which can be checked.
  - text: Of sixty tappers interviewed, 48 said that their children would probably choose some
      other occupation.
    category: F
    rationale: It counts the answers given and goes no further.
  distractors:
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 quotes a wage agreement and 3 quotes an annual report, so neither is
      the writer’s own view.
  - text: JFFI
    distractorType: missed_signal
    rationale: The “must” in statement 1 is the agreement’s, and the “probably” in 4 is the tappers’.
  - text: FFII
    distractorType: missed_signal
    rationale: Statements 3 and 4 record other people’s expectations; the writer forecasts nothing.
  explanation: 'A set need not contain all three classes. Here “must”, “predicts” and “probably”
    each ==come from a source that can be consulted==: the wage agreement, the annual report and
    the interviews. Statement 2 is a payroll count. The writer neither concludes nor recommends
    anything, so all four are facts.'

- id: q_fact_inference_judgement_0003
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: Nineteen months is longer than the cooperative’s 2,300 members can reasonably be asked
      to wait for audited accounts.
    category: J
    rationale: What can “reasonably be asked” is the writer’s standard, not a measurement.
  - text: A board that cannot say where the money went has no business seeking another term.
    category: J
    rationale: “Has no business” tells the board that it ought not to stand.
  - text: That the missing stock was most likely sold privately is the finding set out in the
      registrar’s inspection report.
    category: F
    rationale: The main claim is that the report contains this finding.
  - text: The clerk who first questioned the stock figures deserved thanks rather than a transfer.
    category: J
    rationale: What the clerk deserved is a matter of the writer’s approval.
  distractors:
  - text: FJIJ
    distractorType: too_narrow
    rationale: The figures in statement 1 only support a complaint, and the deduction in 3 is
      the registrar’s, not the writer’s.
  - text: JJIJ
    distractorType: missed_signal
    rationale: Statement 3 says what an inspection report contains; “most likely” is part of the
      finding being reported.
  - text: FJFJ
    distractorType: too_narrow
    rationale: The 19 months in statement 1 can be checked, but the claim that the wait is unreasonable
      cannot.
  explanation: Read each sentence to its end. Statement 1 opens with figures, but its claim is
    about what is reasonable, a verdict. Statement 3 opens like a deduction but closes by saying
    that it is ==set out in the registrar’s report==, a fact. Statements 2 and 4 blame the board
    and defend the clerk.

- id: q_fact_inference_judgement_0004
  difficulty: easy
  skill: reported_view
  statements:
  - text: The growers’ federation expects rose exports to double within five years, its president
      told a trade fair.
    category: F
    rationale: What the president told the fair can be verified.
  - text: Export rules state that cut roses must be kept below four degrees Celsius until loading.
    category: F
    rationale: It reports the content of a rule.
  - text: Since European orders are running ahead of last year’s, February’s cargo flights will
      probably be full.
    category: I
    rationale: Full flights are a forecast based on the order books.
  - text: It is absurd that flowers grown with such care are left waiting on hot tarmac.
    category: J
    rationale: “Absurd” expresses the writer’s disapproval.
  distractors:
  - text: IFJJ
    distractorType: missed_signal
    rationale: Statement 1 passes on the president’s forecast, and 3 makes a forecast with no
      praise or blame in it.
  - text: IJIJ
    distractorType: missed_signal
    rationale: The expectation in statement 1 is the federation’s and the requirement in 2 is
      the rule book’s, so both can be checked.
  - text: FJJJ
    distractorType: wrong_sense
    rationale: The “must” in statement 2 states a rule, and 3 says what is likely, not what is
      desirable.
  explanation: Statements 1 and 3 both look ahead, but ==only statement 3 is the writer’s own
    forecast==, drawn from current orders. Statement 1 reports a speech and 2 reports a rule,
    so both are facts. Statement 4 calls the handling of the flowers absurd, which is a judgement.

- id: q_fact_inference_judgement_0005
  difficulty: hard
  skill: inferred_present
  statements:
  - text: With calves making up just 6 per cent of the animals brought to the fair, herders across
      the district are breeding fewer camels.
    category: I
    rationale: Breeding across a district is concluded from the animals seen at one fair.
  - text: Herders who graze camels in the reserve must carry a permit, under an order issued last
      year.
    category: F
    rationale: The order exists on paper and can be read.
  - text: The livestock department’s projection, based on two censuses, puts the district’s herd
      at under 3,000 by 2040.
    category: F
    rationale: It states the figure that the department’s projection gives.
  - text: People who kept these animals alive through three droughts are owed something better
      than a permit queue.
    category: J
    rationale: Saying what people are owed is a moral claim.
  distractors:
  - text: IFIJ
    distractorType: missed_signal
    rationale: Statement 3 gives the department’s published projection; the writer does no projecting.
  - text: JFFJ
    distractorType: unsupported
    rationale: Statement 1 concludes that breeding has fallen but never says that this is regrettable.
  - text: JFIJ
    distractorType: unsupported
    rationale: Statement 1 reasons from the fair without a verdict, and 3 merely reports an official
      figure.
  explanation: The confident statement is the inference and the speculative-looking one is the
    fact. Statement 1 goes ==from one fair to the whole district==, which nobody has counted.
    Statement 3 only tells you what the department’s projection says. Statement 2 quotes an order,
    and 4 says what herders deserve.

- id: q_fact_inference_judgement_0006
  difficulty: medium
  skill: prediction
  statements:
  - text: The transport secretary called the proposed high-speed fare excellent value when she
      spoke to reporters on Monday.
    category: F
    rationale: Her remark to reporters can be checked.
  - text: As the fare undercuts most air tickets on the route, the trains should draw passengers
      away from the airlines.
    category: I
    rationale: “Should” means “are expected to”, on the evidence of the fares.
  - text: Placing the terminus 18 kilometres outside the city was a serious error of planning.
    category: J
    rationale: “A serious error” is the writer’s verdict on the site.
  - text: Land prices near the terminus doubled before the site was announced, so word of the
      plan must have leaked.
    category: I
    rationale: An unseen leak is deduced from the timing of the price rise.
  distractors:
  - text: FFJJ
    distractorType: too_strong
    rationale: Statement 2 is an expectation that no record yet confirms, and 4 deduces a leak
      without condemning it.
  - text: IFJI
    distractorType: too_strong
    rationale: Statement 1 reports a remark, whereas 2 describes a shift of passengers that has
      not yet happened.
  - text: IIJJ
    distractorType: wrong_sense
    rationale: Statement 1 draws no conclusion, and “must have” in 4 marks a deduction, not a
      demand.
  explanation: Neither “should” in statement 2 nor “must” in 4 tells anyone what to do. ==Both
    words mark reasoning from evidence==, forward to passenger numbers and backward to a leak.
    Statement 1 reports the secretary’s praise, and only statement 3 carries the writer’s own
    verdict.

- id: q_fact_inference_judgement_0007
  difficulty: medium
  skill: inferred_cause
  statements:
  - text: Hilltop docks stand empty each evening while those below overflow, a sign that riders
      avoid pedalling uphill.
    category: I
    rationale: Riders’ preferences are read from where the bicycles end up.
  - text: Spending ₹40 lakh a year on vans to haul the bicycles back is a poor use of the city’s
      money.
    category: J
    rationale: “A poor use” evaluates the spending.
  - text: The operator’s contract says that no dock should remain empty for more than two hours.
    category: F
    rationale: The “should” is in the contract, which can be read.
  - text: Users rated the scheme the best of the city’s services in a poll conducted last March.
    category: F
    rationale: The poll result is a matter of record.
  distractors:
  - text: JIFF
    distractorType: missed_signal
    rationale: Statement 1 explains a pattern without blaming anyone, and it is 2 that passes
      a verdict.
  - text: JJFI
    distractorType: missed_signal
    rationale: Statement 1 finds no fault with riders, and 4 gives a poll result without drawing
      anything from it.
  - text: IIFI
    distractorType: missed_signal
    rationale: Statement 2 disapproves of the vans’ cost instead of deducing something, and 4
      simply reports a rating.
  explanation: Statement 1 treats the empty docks as ==a sign of something unobserved==, the riders’
    reluctance to climb. Statement 2 has a figure, but its point is that the money is badly spent.
    The “should” in 3 and the “best” in 4 come from a contract and a poll, so both are facts.

- id: q_fact_inference_judgement_0008
  difficulty: easy
  skill: verdict_with_figures
  statements:
  - text: At ₹4,800 for a twenty-minute hop, the seaplane ticket is outrageously overpriced for
      what it offers.
    category: J
    rationale: “Outrageously overpriced” is a verdict on the fare.
  - text: Given that half the seats went empty in the holiday season, the service is unlikely
      to survive the monsoon.
    category: I
    rationale: The service’s future is predicted from its past loads.
  - text: The state ought to repair its ordinary jetties before subsidising flights for a few
      tourists.
    category: J
    rationale: “Ought to” recommends an order of priorities.
  - text: The operator has advertised its second aircraft for sale, which suggests that it has
      dropped its expansion plans.
    category: I
    rationale: The firm’s intentions are deduced from an advertisement.
  distractors:
  - text: JFFI
    distractorType: missed_signal
    rationale: “Unlikely” in statement 2 marks a prediction and “ought to” in 3 marks advice,
      so no record could confirm either.
  - text: FFJI
    distractorType: too_narrow
    rationale: The fare in statement 1 and the empty seats in 2 are only starting points for a
      verdict and a forecast.
  - text: FIFI
    distractorType: too_narrow
    rationale: Statement 1 attacks the price it quotes, and 3 says what the state ought to do.
  explanation: Each statement mentions something checkable, yet none stops there. Statements 1
    and 3 go on to condemn a fare and to urge repairs, so they are judgements. Statements 2 and
    4 ==move from a known detail to an unknown==, the service’s future and the operator’s plans.

- id: q_fact_inference_judgement_0009
  difficulty: hard
  skill: inferred_past
  statements:
  - text: The contract required the village road to be surfaced to a depth that the engineer certified
      as adequate.
    category: F
    rationale: Both the requirement and the certificate are documents.
  - text: With bitumen purchases enough for only seven of its eleven kilometres, the road was
      laid thinner than the contract specified.
    category: I
    rationale: The thickness was not measured; it is deduced from the purchases.
  - text: A surface that has cracked this widely in one dry season will be in poor condition after
      the rains.
    category: I
    rationale: It forecasts the road’s physical state from the cracks seen so far.
  - text: Villagers who gave up land for the road were entitled to expect more for their sacrifice.
    category: J
    rationale: The writer is saying that the villagers were let down.
  distractors:
  - text: FIJJ
    distractorType: wrong_sense
    rationale: “Poor condition” in statement 3 describes expected damage and blames nobody.
  - text: FFIJ
    distractorType: too_strong
    rationale: Statement 2 rests on purchase figures, not on any measurement of the road.
  - text: FFJF
    distractorType: too_strong
    rationale: Statement 2 is deduced from purchases, 3 is a forecast of damage, and 4 is a complaint
      that no record could settle.
  explanation: Statement 2 sounds like a finding, but ==nobody in it has measured the road==;
    thinness is concluded from the bitumen bought. Statement 3 predicts further damage, and “poor”
    merely describes it. Statement 1 reports documents, while 4 takes the villagers’ side.

- id: q_fact_inference_judgement_0010
  difficulty: easy
  skill: prediction
  statements:
  - text: Electric rickshaw registrations have risen every quarter, so the town will probably
      need more charging points next year.
    category: I
    rationale: Next year’s demand is projected from a trend.
  - text: The drivers’ union has complained in writing that the charging fee is unjust and should
      be halved.
    category: F
    rationale: The written complaint can be produced.
  - text: Night-time power use has jumped in the drivers’ colony, suggesting that many of them
      charge at home.
    category: I
    rationale: Home charging is offered as the explanation of the jump.
  - text: Judging by how early they head back each afternoon, the older rickshaws are losing battery
      capacity.
    category: I
    rationale: Battery condition is concluded from the drivers’ hours.
  distractors:
  - text: FJFI
    distractorType: too_strong
    rationale: Statements 1 and 3 go beyond their data, and the grievance in 2 is the union’s,
      not the writer’s.
  - text: IJFF
    distractorType: missed_signal
    rationale: Statement 2 reports a complaint, while 3 and 4 draw conclusions about things nobody
      has checked.
  - text: FFIF
    distractorType: too_strong
    rationale: Next year’s demand in statement 1 and the batteries’ state in 4 are reasoned out,
      not recorded.
  explanation: 'Statements 1, 3 and 4 each begin from something observed and end on something
    that is not: future demand, home charging and failing batteries. Statement 2 sounds the most
    opinionated, but it says only that ==the union has complained in writing==, which is a fact.'

- id: q_fact_inference_judgement_0011
  difficulty: hard
  skill: inferred_present
  statements:
  - text: Diabetes will affect one adult in five by 2045 in the gloomiest of three scenarios that
      the state’s health plan sets out.
    category: F
    rationale: It describes one scenario printed in the plan.
  - text: Screening 40,000 people and then following up just 900 of them amounts to negligence.
    category: J
    rationale: Calling the programme negligent is condemnation.
  - text: At the rate found among those screened, some 70,000 adults in the district have diabetes
      without knowing it.
    category: I
    rationale: A district total is estimated from a sample.
  - text: The ₹2 crore set aside for publicity would therefore be better spent on nurses.
    category: J
    rationale: “Better spent” recommends a different use of the money.
  distractors:
  - text: IJFI
    distractorType: missed_signal
    rationale: Statement 1 reports a published scenario, 3 is an estimate and not a count, and
      4 is advice despite its “therefore”.
  - text: FJFI
    distractorType: too_strong
    rationale: The 70,000 in statement 3 were never counted, and 4 recommends instead of deducing.
  - text: IJFJ
    distractorType: too_strong
    rationale: Statement 1 only describes the plan, whereas 3 extends a sample to people who were
      not tested.
  explanation: Statement 1 has a future tense but only describes what a plan sets out. Statement
    3 has a present tense and a firm figure, but ==extends a sample to the untested==, so it is
    the inference. Statement 2 alleges negligence, and “therefore” in 4 introduces a recommendation.

- id: q_fact_inference_judgement_0012
  difficulty: medium
  skill: implied_verdict
  statements:
  - text: Putting a doctor on a screen within walking distance of 30 villages is the wisest thing
      the district has done in years.
    category: J
    rationale: “The wisest thing” is the writer’s praise.
  - text: The project’s evaluators concluded that most patients would otherwise have gone without
      any consultation.
    category: F
    rationale: That they reached this conclusion is on record.
  - text: The kiosk’s software estimates each caller’s likely waiting time and displays it above
      the door.
    category: F
    rationale: It describes a function that any visitor could observe.
  - text: Since many patients speak no Hindi, the service needs to hire interpreters without further
      delay.
    category: J
    rationale: It urges action, with a reason attached.
  distractors:
  - text: FFIJ
    distractorType: too_narrow
    rationale: The 30 villages in statement 1 sit inside a compliment, and 3 only describes what
      the software does.
  - text: JIIJ
    distractorType: missed_signal
    rationale: The concluding in statement 2 is done by evaluators and the estimating in 3 by
      software, not by the writer.
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 1 praises the district, and 2 reports the evaluators’ conclusion without
      drawing one.
  explanation: “Concluded” and “estimates” tempt you to mark statements 2 and 3 as inferences,
    but ==the writer is only reporting that others infer==. Statement 1 praises the scheme as
    wise, and 4 uses its “since” to support a demand for interpreters, so both are judgements.

- id: q_fact_inference_judgement_0013
  difficulty: easy
  skill: recommendation
  statements:
  - text: Hospital admissions have climbed all year, so the insurer will probably raise its premiums
      in April.
    category: I
    rationale: A future rise is predicted from admissions.
  - text: Identical wording in 300 rejection letters indicates that the claims were not examined
      one by one.
    category: I
    rationale: How the claims were handled is deduced from the letters.
  - text: Keeping a discharged patient waiting nine hours for the insurer’s approval is simply
      inhumane.
    category: J
    rationale: “Inhumane” condemns the wait.
  - text: Every policy should list its exclusions on the first page, in language a customer can
      follow.
    category: J
    rationale: It recommends how policies ought to be written.
  distractors:
  - text: JIFJ
    distractorType: missed_signal
    rationale: Statement 1 predicts higher premiums without objecting to them, while 3 does object
      to the wait.
  - text: JFJJ
    distractorType: unsupported
    rationale: Statement 1 contains no verdict on premiums, and 2 goes beyond the letters to how
      they were produced.
  - text: IFFJ
    distractorType: too_narrow
    rationale: The letters in statement 2 lead to a deduction, and the nine hours in 3 lead to
      a condemnation.
  explanation: Unwelcome news is not the same as disapproval. Statements 1 and 2 reach conclusions
    that a customer would dislike, but ==they only say what is likely to be true==. Statements
    3 and 4 say what is wrong and what should be done, which makes them judgements.

- id: q_fact_inference_judgement_0014
  difficulty: medium
  skill: inferred_cause
  statements:
  - text: Attendance peaks on the two days when eggs are served, so the menu is evidently drawing
      children to school.
    category: I
    rationale: A cause is concluded from the pattern of attendance.
  - text: At ₹6 a child, the egg is the most worthwhile item in the whole education budget.
    category: J
    rationale: “Most worthwhile” ranks the spending by the writer’s values.
  - text: Cooks who have gone unpaid since July can hardly be blamed for staying at home.
    category: J
    rationale: Excusing the cooks is a verdict on their conduct.
  - text: With poultry feed growing dearer each month, the present allowance should run out before
      the school year ends.
    category: I
    rationale: “Should” expresses an expectation based on rising costs.
  distractors:
  - text: IFJF
    distractorType: too_narrow
    rationale: The price in statement 2 serves a compliment, and the shortfall in 4 has not yet
      occurred.
  - text: FFJI
    distractorType: too_strong
    rationale: Statement 1 claims a cause that attendance registers cannot show, and 2 says what
      is worthwhile.
  - text: FJJF
    distractorType: too_strong
    rationale: Statements 1 and 4 start from records but end on an unseen cause and a future shortfall.
  explanation: Statement 1 infers a cause and 4 a shortfall; the “should” there means “is likely
    to”. Statement 2 praises the spending. Statement 3 is easy to miss, but ==deciding who can
    be blamed is a judgement==, even when the decision is to excuse.

- id: q_fact_inference_judgement_0015
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: A legal aid scheme is only worthy of the name if the accused can meet a lawyer before
      the hearing.
    category: J
    rationale: It sets the writer’s standard for a worthy scheme.
  - text: The panel fee, fixed at ₹750 a hearing in 2011 and unchanged since, falls well short
      of what the work merits.
    category: J
    rationale: What the work merits is a valuation that no record supplies.
  - text: As resignations from the panel now outnumber applications, each remaining lawyer will
      carry more cases next year.
    category: I
    rationale: Future caseloads are predicted from the shrinking panel.
  - text: Asked why they had resigned, most former panel lawyers gave the fee as the reason, ahead
      of the workload.
    category: F
    rationale: It reports the answers that the lawyers gave.
  distractors:
  - text: JFIF
    distractorType: too_narrow
    rationale: The fee and date in statement 2 are checkable, but its claim is that the work deserves
      more.
  - text: JFII
    distractorType: too_narrow
    rationale: Statement 2 ends in a valuation, and 4 reports stated reasons instead of guessing
      at motives.
  - text: JJII
    distractorType: missed_signal
    rationale: In statement 4 the lawyers themselves supply the reason, so the writer has nothing
      to deduce.
  explanation: Statement 2 reads like a record until it measures the fee against ==what the work
    merits==, which is an opinion. Statement 4 reads like an explanation, but it only tallies
    what lawyers said when asked. Statement 1 lays down a standard and 3 predicts caseloads.

- id: q_fact_inference_judgement_0016
  difficulty: hard
  skill: prediction
  statements:
  - text: “Indefensible” was the inspecting judge’s word for the detention of 212 undertrials
      who had already been granted bail.
    category: F
    rationale: It tells you which word the judge used.
  - text: Nearly all of those 212 having named no surety, it is lack of money or contacts that
      keeps them inside.
    category: I
    rationale: The reason for their detention is concluded from the missing sureties.
  - text: The prison manual provides that a person granted bail must be produced before a magistrate
      if still held after a week.
    category: F
    rationale: The provision can be looked up in the manual.
  - text: Now that a trust has begun standing surety for such prisoners, the barracks ought to
      be less crowded by March.
    category: I
    rationale: “Ought to” expresses an expectation based on the trust’s work.
  distractors:
  - text: FIFJ
    distractorType: wrong_sense
    rationale: “Ought to” in statement 4 predicts the effect of the trust’s work and places no
      duty on anyone.
  - text: JIFJ
    distractorType: missed_signal
    rationale: The condemnation in statement 1 is the judge’s, and 4 expects less crowding without
      demanding it.
  - text: JIFI
    distractorType: missed_signal
    rationale: Statement 1 attributes “indefensible” to the judge, and the writer adds no view.
  explanation: Three statements sound like judgements and none is. Statement 1 quotes a judge
    and 3 a manual. In statement 4, ==“ought to” means “can be expected to”==, given the trust’s
    help. Statement 2 explains the prisoners’ detention from a clue, so it too is an inference.

- id: q_fact_inference_judgement_0017
  difficulty: easy
  skill: quoted_rule
  statements:
  - text: The company’s privacy policy says that customers must be told of any data leak within
      three days.
    category: F
    rationale: The policy’s wording can be checked.
  - text: A security researcher has publicly predicted that more of the stolen records will appear
      online.
    category: F
    rationale: It reports a prediction made by someone else.
  - text: Hiding the leak from customers for five months was an inexcusable breach of their trust.
    category: J
    rationale: “Inexcusable” is the writer’s condemnation.
  - text: Because only recent customers appear in the leaked file, the thieves probably never
      reached the older database.
    category: I
    rationale: The thieves’ reach is deduced from the file’s contents.
  distractors:
  - text: FIJF
    distractorType: missed_signal
    rationale: The prediction in statement 2 is the researcher’s, while the guess about the thieves
      in 4 is the writer’s own.
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 quotes a policy, 3 condemns the cover-up, and 4 is a deduction from
      the file.
  - text: JIII
    distractorType: missed_signal
    rationale: Statements 1 and 2 report a policy and a researcher’s words, and 3 is a verdict.
  explanation: Ask ==whose claim each one is==. The “must” in statement 1 comes from the policy
    and the prediction in 2 from a researcher, so both are checkable reports. The writer speaks
    in statement 3, to condemn, and in 4, to work out what the thieves did.

- id: q_fact_inference_judgement_0018
  difficulty: medium
  skill: prediction
  statements:
  - text: Nine judges retire next year and only four names are under consideration, so the court’s
      vacancies are set to grow.
    category: I
    rationale: Future vacancies are projected from retirements and nominations.
  - text: Leaving 22 of 60 posts unfilled does litigants a grave disservice, whatever the reasons
      offered.
    category: J
    rationale: “A grave disservice” condemns the vacancies.
  - text: The number of senior advocates declining appointment points to a widening gap between
      earnings at the bar and on the bench.
    category: I
    rationale: A pay gap is offered as the unseen explanation of the refusals.
  - text: The bar association resolved on Friday that all vacancies should be filled within six
      months.
    category: F
    rationale: The resolution would be in the association’s minutes.
  distractors:
  - text: FJJF
    distractorType: too_strong
    rationale: Statement 1 describes next year, which no record yet covers, and 3 explains the
      refusals without criticising anyone.
  - text: IFJF
    distractorType: too_narrow
    rationale: The numbers in statement 2 introduce a rebuke, whereas 3 is a neutral explanation.
  - text: FFIF
    distractorType: too_narrow
    rationale: Statements 1 and 2 both open with figures, but one ends in a forecast and the other
      in a rebuke.
  explanation: 'Statements 1 and 2 each contain two figures, so ==look at what the figures are
    used for==: a forecast in the first, a rebuke in the second. Statement 3 reasons back to a
    cause. The “should” in 4 belongs to the bar association, whose resolution is a fact.'

- id: q_fact_inference_judgement_0019
  difficulty: easy
  skill: recommendation
  statements:
  - text: No packet of biscuits is worth a rider’s racing through traffic to deliver it in ten
      minutes.
    category: J
    rationale: It weighs convenience against safety and disapproves.
  - text: The delivery firm’s founder told investors that the business would turn a profit within
      two years.
    category: F
    rationale: The founder’s statement to investors can be verified.
  - text: The firm has leased six warehouses in Jalandhar, so it presumably intends to start deliveries
      there.
    category: I
    rationale: An intention is deduced from the leases.
  - text: Since riders bear the risk of accidents, the firm should pay for their insurance in
      full.
    category: J
    rationale: It recommends what the firm should do.
  distractors:
  - text: JJFI
    distractorType: missed_signal
    rationale: Statement 2 reports the founder’s words, 3 guesses at an intention, and 4 gives
      advice.
  - text: FJIJ
    distractorType: missed_signal
    rationale: Statement 1 is the writer’s view of what is worth a risk, while 2 is only a report
      of a promise.
  - text: FFFI
    distractorType: missed_signal
    rationale: Statements 1 and 4 take a side, and 3 goes beyond the leases to the firm’s plans.
  explanation: Statements 3 and 4 both give a reason, but ==one leads to a guess and the other
    to advice==, so they are an inference and a judgement. Statement 1 says that speed is not
    worth the danger. Statement 2 reports the founder’s forecast, which makes it a fact.

- id: q_fact_inference_judgement_0020
  difficulty: medium
  skill: inferred_past
  statements:
  - text: A consumer magazine ranked the workshop’s lacquered rattles as the safest of the twelve
      brands it tested.
    category: F
    rationale: The magazine’s ranking is published.
  - text: Carvers receive ₹35 for a toy that retails at ₹600, a share that insults their skill.
    category: J
    rationale: Saying that the share insults them is disapproval.
  - text: The same chipped blade has marked every toy in the two shipments, so both came off a
      single lathe.
    category: I
    rationale: The toys’ origin is deduced from a tool mark.
  - text: With no apprentice under forty, the workshop will struggle to fill large orders a generation
      from now.
    category: I
    rationale: A distant difficulty is predicted from the workers’ ages.
  distractors:
  - text: FIFI
    distractorType: missed_signal
    rationale: Statement 2 protests at the carvers’ share, and the single lathe in 3 is deduced,
      not seen.
  - text: JJFI
    distractorType: missed_signal
    rationale: “Safest” in statement 1 is the magazine’s ranking, and 3 reasons from a mark to
      an origin.
  - text: JIII
    distractorType: missed_signal
    rationale: Statement 1 reports a test result, and it is 2 that contains the writer’s indignation.
  explanation: Statement 3 has no hedge, yet ==only the marks were observed==; the shared lathe
    is a conclusion. Statement 4 predicts from the workers’ ages. Statement 1 reports a magazine’s
    ranking, while 2 quotes prices in order to call the carvers’ share an insult.
