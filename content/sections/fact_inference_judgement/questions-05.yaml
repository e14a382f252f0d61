- id: q_fact_inference_judgement_0111
  difficulty: hard
  skill: reported_view
  statements:
  - text: That graduates will earn back their fees within two years is the promise made on the
      study-abroad agent’s website.
    category: F
    rationale: It reports a promise that anyone can find on the website.
  - text: An agent who sends nine clients in ten to one obscure college is getting something from
      that college in return.
    category: I
    rationale: An undisclosed reward is deduced from the pattern of referrals.
  - text: Seventeen-year-olds cannot be faulted for believing an adviser whom their own school
      invited in.
    category: J
    rationale: It clears the students of blame.
  - text: Of last year’s 120 clients, 44 had come home without a degree by the end of June.
    category: F
    rationale: The clients can be traced and counted.
  distractors:
  - text: IIJF
    distractorType: missed_signal
    rationale: The forecast in statement 1 is the agent’s, and the writer only says where it appears.
  - text: IJJF
    distractorType: missed_signal
    rationale: Statement 1 quotes a website, and 2 deduces a payment without saying that it is
      improper.
  - text: FJJF
    distractorType: unsupported
    rationale: Statement 2 concludes that the agent is rewarded; any disapproval is supplied by
      the reader.
  explanation: Statement 2 hints at a scandal, but ==it claims only that a reward exists==, reasoning
    from the referrals. That is an inference. Statement 1 reports a promise and 4 a count. Statement
    3 decides who is not to blame, which is a judgement.

- id: q_fact_inference_judgement_0112
  difficulty: easy
  skill: checkable_record
  statements:
  - text: Three different coaching centres printed the same top-ranked student’s photograph in
      their advertisements last week.
    category: F
    rationale: The advertisements can be laid side by side.
  - text: The student says that she attended only a free mock interview at each of them.
    category: F
    rationale: That she says so can be confirmed.
  - text: Claiming credit for a candidate whom one has taught for an hour is plainly dishonest.
    category: J
    rationale: “Dishonest” is the writer’s verdict.
  - text: Since enrolments jump after every such advertisement, the centres are unlikely to stop
      of their own accord.
    category: I
    rationale: Their future conduct is predicted from the incentive.
  distractors:
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 describes advertisements, 3 condemns them, and 4 predicts that they
      will continue.
  - text: FJIJ
    distractorType: missed_signal
    rationale: Statement 2 reports the student’s words, 3 is the condemnation, and 4 is a forecast.
  - text: JJJF
    distractorType: unsupported
    rationale: Statements 1 and 2 give the evidence without comment, and 4 looks beyond it.
  explanation: Statements 1 and 2 may make you indignant, but ==they only report what was printed
    and said==. The writer’s indignation arrives in statement 3. Statement 4 predicts what the
    centres will do, on the evidence of their enrolments.

- id: q_fact_inference_judgement_0113
  difficulty: medium
  skill: checkable_record
  statements:
  - text: A language with thirty words for kinds of bamboo belongs to people who have long depended
      on the plant.
    category: I
    rationale: A way of life is deduced from vocabulary.
  - text: Daphi’s dictionary lists 4,200 words, about 600 of which no speaker under forty could
      define when tested.
    category: F
    rationale: The entries and the test results can be counted.
  - text: Her twelve years of unpaid evenings put the state’s well-funded language institute to
      shame.
    category: J
    rationale: It praises her and rebukes the institute.
  - text: The first printing sold out in the village within a week, faster than she had told the
      printer to expect.
    category: F
    rationale: Sales and her earlier remark are both checkable.
  distractors:
  - text: JIJF
    distractorType: unsupported
    rationale: Statement 1 deduces a way of life without admiring it, and 2 gives test results
      without interpreting them.
  - text: JFFF
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, while “put to shame” in 3 is a verdict and not a record.
  - text: IIFF
    distractorType: missed_signal
    rationale: Statement 2 stops at the numbers, and the twelve years in 3 are used to praise
      and rebuke.
  explanation: Statement 2 suggests a language in decline, but it gives only counts, as does 4.
    Statement 1 ==reads a people’s history from its words==. Statement 3 compares one woman with
    an institute in order to praise her and shame it.

- id: q_fact_inference_judgement_0114
  difficulty: easy
  skill: recommendation
  statements:
  - text: On the novel’s cover, the author’s name is printed in gold and the translator’s does
      not appear.
    category: F
    rationale: A look at the cover would confirm this.
  - text: The publisher has commissioned two more translations, so the first must have sold reasonably
      well.
    category: I
    rationale: Sales are deduced from the new commissions.
  - text: One reviewer wrote that the English version was even better than the original.
    category: F
    rationale: The review can be read.
  - text: Translators should be named on the front of every book that they have worked on.
    category: J
    rationale: It recommends a practice.
  distractors:
  - text: IJFF
    distractorType: missed_signal
    rationale: Statement 1 describes a cover, “must have” in 2 marks a deduction, and 4 is advice.
  - text: IIJJ
    distractorType: missed_signal
    rationale: Statement 1 needs only a glance at the cover, and the praise in 3 is a reviewer’s.
  - text: FJJF
    distractorType: missed_signal
    rationale: Statement 2 deduces sales, 3 quotes a review, and 4 says what should happen, not
      what does.
  explanation: Statement 1 notes the missing name and statement 4 objects to such omissions; ==only
    the objection is a judgement==. Statement 2 works out sales figures that the writer has not
    seen, and 3 reports a reviewer’s opinion.

- id: q_fact_inference_judgement_0115
  difficulty: hard
  skill: quoted_rule
  statements:
  - text: Nobody renews a lease for a single year, as the bank has just done, unless a move is
      being considered.
    category: I
    rationale: The bank’s private plans are deduced from the short renewal.
  - text: Its desks were occupied for a smaller part of the week than those of any other tenant
      in the coworking building.
    category: F
    rationale: Entry records would settle the comparison.
  - text: Staff who reorganised their lives around this address merit more notice than a line
      in a newsletter.
    category: J
    rationale: It says what the staff deserve.
  - text: Tenants are not to leave without giving a reasonable period of notice, which the lease
      defines as ninety days.
    category: F
    rationale: It reports a term of the lease and the lease’s own definition.
  distractors:
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, 3 is a plea for the staff, and “reasonable” in 4 is
      defined by the lease.
  - text: FFJJ
    distractorType: missed_signal
    rationale: Statement 1 reads a plan from a renewal, and the requirement in 4 is the lease’s.
  - text: IFIJ
    distractorType: missed_signal
    rationale: Statement 3 says what is merited, not what is likely, and 4 reports a contractual
      term.
  explanation: Statements 3 and 4 both concern notice, but ==the lease sets the standard in 4
    and the writer sets it in 3==. Statement 1 is worded like a general truth, yet its point is
    that the bank is thinking of moving. Statement 2 compares recorded use.

- id: q_fact_inference_judgement_0116
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Nurses with children in the hospital creche took fewer days of unplanned leave last
      year than other nurses with young children.
    category: F
    rationale: Leave records would confirm the comparison.
  - text: The cots are all taken by seven each morning, so some parents on later shifts are making
      other arrangements.
    category: I
    rationale: What later parents do is concluded from the full cots.
  - text: Because a pipe burst above the playroom, the creche was shut for nine days in July.
    category: F
    rationale: The burst pipe and the closure were directly observed.
  - text: A hospital that runs all night has no excuse for a creche that does not.
    category: J
    rationale: “No excuse” is a reproach.
  distractors:
  - text: FJII
    distractorType: missed_signal
    rationale: Statement 2 is a deduction, 3 gives a witnessed cause, and 4 is a reproach.
  - text: IJFI
    distractorType: missed_signal
    rationale: Statement 1 only compares records, 2 finds no fault, and 4 deduces nothing.
  - text: IIIJ
    distractorType: unsupported
    rationale: Statement 1 claims no cause, and the cause in 3 was there for anyone to see.
  explanation: “Because” does not always signal an inference. In statement 3 ==both the cause
    and its effect were observed==. Statement 1 compares leave without explaining the gap. Statement
    2 concludes what unseen parents are doing, and 4 reproaches the hospital.

- id: q_fact_inference_judgement_0117
  difficulty: hard
  skill: reported_view
  statements:
  - text: 'Rostering anyone for six nights running is unsafe and unkind: on this, the nurses’
      union and the matron have signed a joint statement.'
    category: F
    rationale: It reports the content of a signed statement.
  - text: Errors in the drug charts were most frequent on the fifth and sixth nights of a run,
      and least frequent on the first.
    category: F
    rationale: The charts can be audited for this pattern.
  - text: The three nurses who have asked for their service certificates are preparing to leave.
    category: I
    rationale: An intention is read from a request.
  - text: The hospital’s handbook tells supervisors that they should treat exhaustion as seriously
      as any injury.
    category: F
    rationale: The instruction is printed in the handbook.
  distractors:
  - text: JFIF
    distractorType: missed_signal
    rationale: The verdict in statement 1 is the one that the union and the matron signed, not
      the writer’s.
  - text: JFIJ
    distractorType: missed_signal
    rationale: Statements 1 and 4 both report documents, a joint statement and a handbook.
  - text: FIIJ
    distractorType: unsupported
    rationale: Statement 2 gives a pattern without blaming tiredness for it, and the “should”
      in 4 is the handbook’s.
  explanation: 'The plainest sentence is the inference: statement 3 ==reads a plan to leave from
    a request for certificates==. Statements 1 and 4 report opinions held in documents. Statement
    2 describes when errors occurred and leaves the cause unstated.'

- id: q_fact_inference_judgement_0118
  difficulty: easy
  skill: implied_verdict
  statements:
  - text: Auctioning a widow’s bangles over two missed instalments is a heartless way to run a
      business.
    category: J
    rationale: “Heartless” is the writer’s condemnation.
  - text: The branch issued more gold loans in May than in the previous three months combined.
    category: F
    rationale: The branch’s books would show this.
  - text: Its loan agreement says that borrowers must receive two written warnings before any
      auction.
    category: F
    rationale: The agreement can be read.
  - text: As most of the May borrowers were farmers, the money was probably needed for seed.
    category: I
    rationale: The purpose of the loans is guessed from the borrowers’ occupation.
  distractors:
  - text: IJFI
    distractorType: missed_signal
    rationale: Statement 1 condemns the lender, while 2 merely compares monthly totals.
  - text: JJIF
    distractorType: missed_signal
    rationale: Statements 2 and 3 can be checked in the branch’s papers, but the purpose in 4
      is a guess.
  - text: IFIF
    distractorType: missed_signal
    rationale: Statement 1 is a verdict, 3 reports a contract, and 4 guesses at a purpose.
  explanation: The branch’s own papers would settle statements 2 and 3, so they are facts despite
    the “must”. Statement 4 ==guesses why the farmers borrowed==, which makes it an inference.
    Statement 1 gives the writer’s opinion of the lender’s conduct.

- id: q_fact_inference_judgement_0119
  difficulty: medium
  skill: inferred_present
  statements:
  - text: Lights show in barely a dozen windows of the tower each evening, so most of its 200
      flats have no occupants.
    category: I
    rationale: Vacancy is concluded from dark windows.
  - text: A builder who throws in a free car with every flat is having trouble finding buyers.
    category: I
    rationale: Weak sales are deduced from the offer.
  - text: The advertised price per square metre has not changed since the tower was launched four
      years ago.
    category: F
    rationale: Old and new advertisements can be compared.
  - text: With a bank loan falling due in October, he will have to cut that price soon.
    category: I
    rationale: A price cut is predicted from the debt.
  distractors:
  - text: IFJI
    distractorType: too_strong
    rationale: The trouble in statement 2 is read from an offer, and 3 notes a steady price without
      criticising it.
  - text: JFFI
    distractorType: too_strong
    rationale: Statement 1 deduces vacancy without deploring it, and 2 goes beyond the offer to
      its reason.
  - text: JIJI
    distractorType: unsupported
    rationale: Statements 1 and 3 contain no approval or blame; one reasons from windows and the
      other reports a price.
  explanation: Only the advertised price in statement 3 is directly known. Empty flats, weak sales
    and a coming price cut are each ==concluded from an outward sign==. “Will have to” in statement
    4 predicts what the debt will force; it does not advise.

- id: q_fact_inference_judgement_0120
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: Sixty households in the village have built biogas plants beside their cattle sheds since
      2019.
    category: F
    rationale: The plants can be counted.
  - text: Their kitchen walls are free of fresh soot, which suggests that they have stopped burning
      wood.
    category: I
    rationale: Cooking habits are deduced from the walls.
  - text: As the plants give less gas in cold weather, some families may return to firewood in
      winter.
    category: I
    rationale: A seasonal change is predicted from the plants’ output.
  - text: The subsidy ought to cover repairs as well as the cost of building a plant.
    category: J
    rationale: “Ought to” recommends a change.
  distractors:
  - text: FJFI
    distractorType: missed_signal
    rationale: Statement 2 interprets clean walls, 3 is a forecast, and 4 is advice.
  - text: JIFF
    distractorType: missed_signal
    rationale: Statement 1 is a count, 3 looks ahead to winter, and 4 says what ought to be done.
  - text: JJIF
    distractorType: unsupported
    rationale: Statements 1 and 2 offer no opinion of biogas; the only opinion is in 4.
  explanation: Statement 1 counts something visible. Statements 2 and 3 ==reach conclusions about
    cooking that nobody has watched==, one in the present and one next winter. Statement 4 proposes
    a change to the subsidy, which makes it a judgement.

- id: q_fact_inference_judgement_0121
  difficulty: hard
  skill: prediction
  statements:
  - text: Millet fetched less in the open market than the government’s support price on every
      trading day of November.
    category: F
    rationale: Daily prices can be compared with the support price.
  - text: Announcing a price for 40,000 growers and then opening two centres to pay it is a promise
      kept in name only.
    category: J
    rationale: It accuses the government of bad faith.
  - text: Growers who sold to traders at a loss, with a centre ten kilometres off, needed cash
      that same day.
    category: I
    rationale: Their need is deduced from their choice.
  - text: After such a season, a good part of this land is going back to maize.
    category: I
    rationale: Next season’s planting is predicted from this season’s prices.
  distractors:
  - text: IJFJ
    distractorType: missed_signal
    rationale: Statement 1 compares recorded prices, 3 deduces a need, and “a good part” in 4
      means “much”.
  - text: IJIJ
    distractorType: unsupported
    rationale: Statement 1 can be checked day by day, and 4 predicts a change of crop without
      approving of it.
  - text: FJFJ
    distractorType: too_strong
    rationale: The need for cash in statement 3 is concluded from behaviour, and 4 is a forecast,
      not a verdict.
  explanation: Statement 3 reads like reporting, but ==the growers’ need is deduced from their
    willingness to take a loss==. Statement 4 predicts what they will plant. Statement 1 compares
    published prices, and 2 accuses the government of an empty promise.

- id: q_fact_inference_judgement_0122
  difficulty: medium
  skill: verdict_with_figures
  statements:
  - text: Onions are leaving the cold stores unusually early, so traders do not expect prices
      to rise any further.
    category: I
    rationale: The traders’ expectations are deduced from their selling.
  - text: A rent of ₹90 a sack is too much to ask of growers who were paid ₹400 for it.
    category: J
    rationale: “Too much to ask” objects to the rent.
  - text: The district needs ten small village stores more than it needs another giant one on
      the highway.
    category: J
    rationale: It recommends one kind of investment over another.
  - text: Nearly a fifth of the onions stored last season had rotted by the time they were taken
      out.
    category: F
    rationale: The spoilage was weighed and recorded.
  distractors:
  - text: FIJF
    distractorType: missed_signal
    rationale: Statement 1 reads expectations from sales, and 2 protests at a rent instead of
      deducing anything.
  - text: FJFF
    distractorType: too_strong
    rationale: The traders’ outlook in statement 1 is concluded, and 3 states the writer’s priority.
  - text: IIFF
    distractorType: too_narrow
    rationale: The figures in statement 2 support a protest, and what the district “needs” in
      3 is a recommendation.
  explanation: Statement 3 has no “should”, but ==saying what the district needs more is a recommendation==.
    Statement 2 protests at a rent. Statement 1 deduces what traders expect from what they do,
    and 4 records a loss without comment.

- id: q_fact_inference_judgement_0123
  difficulty: easy
  skill: checkable_record
  statements:
  - text: Cancelling the last ferry of the evening without notice showed a deplorable disregard
      for the islanders.
    category: J
    rationale: “Deplorable” is the writer’s censure.
  - text: The boat has been seen at the repair yard twice this month, so its engine is probably
      failing.
    category: I
    rationale: Engine trouble is deduced from the yard visits.
  - text: The crossing takes twenty minutes longer at low tide, when the ferry goes round the
      sandbank.
    category: F
    rationale: The route and the time can be observed.
  - text: The operator has announced that it expects to put a second boat into service by April.
    category: F
    rationale: The announcement is on record.
  distractors:
  - text: IFFJ
    distractorType: missed_signal
    rationale: Statement 1 is censure, 2 is a guess about the engine, and 4 reports an announcement.
  - text: JFIJ
    distractorType: missed_signal
    rationale: Statement 2 is the deduction, 3 can be timed with a watch, and 4 gives no opinion.
  - text: IIIF
    distractorType: missed_signal
    rationale: “Showed” in statement 1 leads to blame, and 3 describes a regular, observable delay.
  explanation: Statement 3 can be timed and statement 4 looked up, so both are facts, even though
    4 mentions the future. Statement 2 ==guesses at a fault from visits to the yard==. Statement
    1 calls the operator’s conduct deplorable.

- id: q_fact_inference_judgement_0124
  difficulty: hard
  skill: implied_verdict
  statements:
  - text: Fog closed the runway on 19 mornings last winter, forcing 212 flights to land at other
      airports.
    category: F
    rationale: Closures and diversions are logged, with their cause.
  - text: Airlines whose pilots are certified for low visibility had one-third as many diversions
      per flight as the rest.
    category: F
    rationale: It compares two recorded rates.
  - text: It was shabby of the airlines to leave elderly passengers sitting on a cold floor until
      noon.
    category: J
    rationale: It condemns the way passengers were treated.
  - text: Weather that arrives every December can no longer be accepted as an excuse for being
      unprepared.
    category: J
    rationale: It rules an excuse unacceptable.
  distractors:
  - text: FIJI
    distractorType: missed_signal
    rationale: Statement 2 compares rates without explaining them, and 4 rejects an excuse instead
      of predicting anything.
  - text: FIJJ
    distractorType: unsupported
    rationale: Statement 2 gives the difference in diversions but does not say that certification
      caused it.
  - text: FFJI
    distractorType: missed_signal
    rationale: Statement 4 reasons from the calendar, but its conclusion is that the excuse is
      unacceptable.
  explanation: Statement 1 gives a logged cause and 2 a comparison with no cause claimed; both
    are facts. Statement 4 sounds like a deduction, but ==“can no longer be accepted” passes a
    verdict== on those responsible, just as statement 3 does.

- id: q_fact_inference_judgement_0125
  difficulty: medium
  skill: prediction
  statements:
  - text: Keeping all the antivenom at the district hospital, three hours from the villages that
      need it, makes no sense.
    category: J
    rationale: “Makes no sense” criticises the arrangement.
  - text: Two-thirds of the snakebites treated last year occurred between dusk and midnight, mostly
      on the foot or ankle.
    category: F
    rationale: Case records give the times and sites.
  - text: Healers’ cuts on many patients’ legs show that the hospital was not the first place
      they went.
    category: I
    rationale: An earlier visit is deduced from the cuts.
  - text: With the paddy harvest starting next week, admissions should reach their peak within
      the month.
    category: I
    rationale: “Should” marks a seasonal forecast.
  distractors:
  - text: FFIJ
    distractorType: wrong_sense
    rationale: Statement 1 criticises the storage plan, while “should” in 4 only predicts a peak.
  - text: JJIJ
    distractorType: wrong_sense
    rationale: Statement 2 summarises case records, and 4 expects more admissions without wishing
      for them.
  - text: FJII
    distractorType: missed_signal
    rationale: The criticism is in statement 1; 2 gives times and sites with no comment.
  explanation: Nobody wants more snakebites, so ==the “should” in statement 4 can only be a forecast==.
    Statement 3 deduces where patients went first. Statement 2 summarises hospital records, and
    statement 1 criticises the way the antivenom is distributed.

- id: q_fact_inference_judgement_0126
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Donations fall by half whenever the colleges close, so the blood bank depends heavily
      on students.
    category: I
    rationale: The donors’ identity is concluded from the timing.
  - text: The bank discarded 310 units last year because they had passed their expiry date.
    category: F
    rationale: The discards and their reason are logged.
  - text: As the holidays and the dengue season overlap this year, platelets will be scarce in
      October.
    category: I
    rationale: A shortage is predicted from two known dates.
  - text: Donors must weigh at least 45 kilograms, says the form that each of them fills in.
    category: F
    rationale: The requirement is printed on the form.
  distractors:
  - text: FJIF
    distractorType: missed_signal
    rationale: Statement 1 reasons from a seasonal dip, and 2 records a loss without calling it
      wasteful.
  - text: IJJI
    distractorType: missed_signal
    rationale: Statements 2 and 4 report a log and a form, and 3 predicts a shortage without blame.
  - text: FFJI
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, 3 is a forecast, and 4 quotes a form.
  explanation: The “because” in statement 2 gives ==a reason written in the bank’s own log==,
    so it is a fact, like the rule in 4. Statement 1 concludes who the donors are from when they
    vanish, and statement 3 predicts a shortage.

- id: q_fact_inference_judgement_0127
  difficulty: medium
  skill: quoted_rule
  statements:
  - text: A landlord who has repainted after none of his last five tenants is not really keeping
      their deposits for paint.
    category: I
    rationale: His real purpose is deduced from his conduct.
  - text: The rent tribunal decided 340 deposit cases last year and found for the tenant in 290
      of them.
    category: F
    rationale: The tribunal’s records give both numbers.
  - text: Deductions are allowed only for damage beyond fair wear and tear, under clause eight
      of the standard agreement.
    category: F
    rationale: It reports a clause, including the word “fair”.
  - text: Ten months’ rent is an unconscionable sum to demand from someone starting a first job.
    category: J
    rationale: “Unconscionable” condemns the demand.
  distractors:
  - text: FFJJ
    distractorType: missed_signal
    rationale: Statement 1 deduces a motive, and “fair” in 3 is part of a quoted clause.
  - text: IIJJ
    distractorType: unsupported
    rationale: Statement 2 counts decisions without drawing a lesson, and 3 reports what an agreement
      allows.
  - text: FIFJ
    distractorType: too_strong
    rationale: Statement 1 goes beyond the landlord’s record to his purpose, while 2 stays within
      the tribunal’s.
  explanation: Statement 1 ==moves from what the landlord did to why he keeps the money==, an
    inference. Statements 2 and 3 can be checked in a register and an agreement; “fair wear and
    tear” is the agreement’s phrase. Statement 4 is the writer’s protest.

- id: q_fact_inference_judgement_0128
  difficulty: hard
  skill: checkable_record
  statements:
  - text: Computerising the land register introduced 1,900 misspelt names, each of which is spelt
      correctly in the paper volume it was copied from.
    category: F
    rationale: The two versions can be compared entry by entry.
  - text: The ₹200 charged for correcting each one ought, by rights, to come out of the contractor’s
      pocket.
    category: J
    rationale: It says who should bear the cost.
  - text: Added together, the plots registered in one village come to 40 hectares more than the
      village’s surveyed area.
    category: F
    rationale: The sum can be checked from the register.
  - text: Boundary suits will halve within five years, the revenue department declared when it
      launched the system.
    category: F
    rationale: It reports the department’s declaration.
  distractors:
  - text: JIFI
    distractorType: missed_signal
    rationale: Statement 1 records checkable errors, 2 says who should pay, and the forecast in
      4 is the department’s.
  - text: FIFI
    distractorType: wrong_sense
    rationale: “Ought, by rights” in statement 2 is a demand, and 4 reports a forecast made by
      someone else.
  - text: JJFI
    distractorType: missed_signal
    rationale: Statement 1 counts mistakes without blaming anyone, and 4 only recalls an official
      declaration.
  explanation: Statements 1 and 3 expose errors, but ==an error that can be found by comparing
    records is a fact==. Statement 4 reports a forecast. In statement 2, “by rights” shows that
    “ought” is about justice and not likelihood, so it is the only judgement.

- id: q_fact_inference_judgement_0129
  difficulty: easy
  skill: recommendation
  statements:
  - text: Women who shell cashews all day deserve gloves at the very least, whatever these cost.
    category: J
    rationale: It says what the workers deserve.
  - text: The factory pays by the kilogram and deducts two rupees for every broken kernel.
    category: F
    rationale: The pay slips would show this.
  - text: Its owner told the labour officer that gloves would probably slow the work by a third.
    category: F
    rationale: The owner’s statement is on record.
  - text: Buyers abroad should refuse nuts from any factory that will not protect its workers’
      hands.
    category: J
    rationale: It recommends a boycott.
  distractors:
  - text: IFJF
    distractorType: missed_signal
    rationale: Statements 1 and 4 say what is deserved and what should be done, while 3 reports
      the owner’s words.
  - text: JIJF
    distractorType: missed_signal
    rationale: Statement 2 describes a pay system, 3 quotes the owner, and 4 is the writer’s advice.
  - text: IIFJ
    distractorType: missed_signal
    rationale: Statement 1 is a plea, and 2 can be read straight from a pay slip.
  explanation: The writer takes a side in statements 1 and 4, with “deserve” and “should”. Statement
    2 describes a pay system without comment. Statement 3 includes a prediction, but ==it is the
    owner’s, and is only being reported==.

- id: q_fact_inference_judgement_0130
  difficulty: hard
  skill: inferred_present
  statements:
  - text: A word that took weavers six centuries to make valuable is not the mills’ to borrow.
    category: J
    rationale: It denies that mills have any moral right to the word “handloom”.
  - text: The town sells four times as many “handloom” saris as its looms could weave, so most
      are coming off machines.
    category: I
    rationale: Machine production is deduced from a gap in capacity.
  - text: Shoppers can be forgiven for choosing the ₹900 sari when both carry the same label.
    category: J
    rationale: It excuses the shoppers.
  - text: A label that anyone can print for fifty paise will not keep the two kinds apart for
      long.
    category: I
    rationale: The label’s failure is predicted from how easily it is copied.
  distractors:
  - text: FJFI
    distractorType: missed_signal
    rationale: Statements 1 and 3 rule on rights and blame, while 2 deduces where the saris come
      from.
  - text: FJJI
    distractorType: missed_signal
    rationale: Statement 1 makes a moral claim, and 2 works out a source without condemning it.
  - text: JJFI
    distractorType: missed_signal
    rationale: Statement 2 is a deduction from capacity, and “can be forgiven” in 3 is a verdict.
  explanation: Statement 2 uncovers a deception, but it only ==works out what is happening==;
    statement 4 predicts what will. The verdicts are quieter. Statement 1 says that the word is
    not the mills’ to use, and 3 says that shoppers are not to blame.

- id: q_fact_inference_judgement_0131
  difficulty: medium
  skill: inferred_past
  statements:
  - text: Guides at the fort tell visitors that its well is the greatest marvel of engineering
      in the region.
    category: F
    rationale: What the guides say can be heard on any tour.
  - text: The well is cut through 60 metres of solid rock and held water even in last year’s drought.
    category: F
    rationale: Its depth and its water were observed.
  - text: Grooves in the stone rim are deepest on the side nearest the old kitchens.
    category: F
    rationale: The grooves can be measured.
  - text: To wear granite down so far, ropes must have run over that rim for several centuries.
    category: I
    rationale: A length of use is deduced from the wear.
  distractors:
  - text: JJFI
    distractorType: missed_signal
    rationale: The praise in statement 1 is the guides’, and 2 is impressive but purely descriptive.
  - text: JFII
    distractorType: missed_signal
    rationale: Statement 1 reports the guides’ patter, and 3 measures grooves without explaining
      them.
  - text: FJII
    distractorType: unsupported
    rationale: Statements 2 and 3 describe what can be seen at the well, with no praise or conclusion
      added.
  explanation: Statements 3 and 4 concern the same grooves. The first says where they are; the
    second ==concludes how long they took to form==. Statement 2 is a description, and statement
    1 reports the guides’ admiration without adding the writer’s.

- id: q_fact_inference_judgement_0132
  difficulty: easy
  skill: inferred_past
  statements:
  - text: The farmer who handed in the pot of silver coins behaved with exemplary honesty.
    category: J
    rationale: “Exemplary” is the writer’s praise.
  - text: None of the coins is later than 1540, so the pot was probably buried around that year.
    category: I
    rationale: The burial date is deduced from the coins.
  - text: The hoard should be displayed in the district where it was found, not locked up in the
      capital.
    category: J
    rationale: It recommends where the coins belong.
  - text: Its owner evidently meant to come back, since the spot was marked with a flat stone.
    category: I
    rationale: An intention is deduced from the marker.
  distractors:
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statements 1 and 3 praise and recommend, while 4 deduces what the owner intended.
  - text: FFJI
    distractorType: too_strong
    rationale: Statement 1 is a compliment, and the burial date in 2 is only estimated.
  - text: JFFJ
    distractorType: missed_signal
    rationale: Statement 2 estimates a date, 3 is advice, and 4 offers no opinion of the owner.
  explanation: Statements 2 and 4 ==reconstruct an unrecorded past== from the coins’ dates and
    a marker stone. Statements 1 and 3 belong to the present, and in both the writer takes a position,
    praising the finder and saying where the hoard should go.

- id: q_fact_inference_judgement_0133
  difficulty: hard
  skill: inferred_past
  statements:
  - text: With its anchors still stowed and its cooking pots on the stove, the ship went down
      without much warning.
    category: I
    rationale: The suddenness is deduced from the state of the wreck.
  - text: Jars from the bottom of the hold are cruder than those above, with thicker walls and
      no glaze.
    category: F
    rationale: The jars can be examined, and “cruder” is defined by visible features.
  - text: The pepper, stacked on top of everything else, was taken aboard at the last port of
      call.
    category: I
    rationale: The order of loading is deduced from the stacking.
  - text: Selling the cargo off in 300 lots would rob scholars of something that belongs to everyone.
    category: J
    rationale: “Rob” condemns the proposed sale.
  distractors:
  - text: IFFJ
    distractorType: too_strong
    rationale: The position of the pepper in statement 3 was seen, but where it was loaded is
      a conclusion.
  - text: IJIJ
    distractorType: wrong_sense
    rationale: “Cruder” in statement 2 summarises thickness and glaze, which anyone can inspect.
  - text: IJFJ
    distractorType: missed_signal
    rationale: Statement 2 describes visible features, while 3 reconstructs a voyage from the
      stacking.
  explanation: Statements 1 and 3 narrate the voyage as if it had been witnessed, but ==both are
    read from the wreck==. Statement 2 describes the jars, spelling out what “cruder” means. Statement
    4 objects to a sale by calling it robbery.

- id: q_fact_inference_judgement_0134
  difficulty: medium
  skill: inferred_cause
  statements:
  - text: Of the 50,000 mangrove seedlings planted on the open mudflat, about 4,000 were alive
      a year later.
    category: F
    rationale: The survivors were counted.
  - text: The survivors all stand on slightly higher ground, so the rest spent too long under
      water.
    category: I
    rationale: The cause of death is deduced from where survivors stand.
  - text: A second planting on the same flat is going to end in much the same way.
    category: I
    rationale: A future result is predicted from the first attempt.
  - text: Success ought to be counted in living trees, and not in seedlings photographed with
      officials.
    category: J
    rationale: It recommends a standard of success.
  distractors:
  - text: IIFJ
    distractorType: too_strong
    rationale: Statement 1 is a count already made, whereas 3 describes a planting yet to happen.
  - text: FJFJ
    distractorType: wrong_sense
    rationale: “Too long” in statement 2 names a cause of death, and 3 is a forecast.
  - text: IJIJ
    distractorType: unsupported
    rationale: Statement 1 gives a survival count, and 2 explains it without blaming anyone.
  explanation: “Too long” in statement 2 is not a complaint; it means ==longer than a seedling
    can survive==, and is deduced from the lie of the land. Statement 3 predicts a repeat. Statement
    1 is a count, and 4 says how success should be measured.

- id: q_fact_inference_judgement_0135
  difficulty: easy
  skill: recommendation
  statements:
  - text: The villagers who have guarded the vultures’ nesting cliff for ten years have done a
      splendid job.
    category: J
    rationale: “Splendid” is the writer’s praise.
  - text: There were 46 occupied nests on the cliff this winter, against 12 when counting began.
    category: F
    rationale: Both figures come from nest counts.
  - text: Since the ledges are now nearly full, young pairs will probably start nesting on neighbouring
      hills.
    category: I
    rationale: A spread is predicted from the crowding.
  - text: Chemists who still sell cattle drugs that poison the birds should lose their licences.
    category: J
    rationale: It recommends a penalty.
  distractors:
  - text: FIIJ
    distractorType: missed_signal
    rationale: Statement 1 praises the villagers, and 2 gives two counts without interpreting
      them.
  - text: JIFF
    distractorType: missed_signal
    rationale: Statement 2 is a count, 3 is a forecast, and 4 calls for a penalty.
  - text: FFFF
    distractorType: too_strong
    rationale: Praise in statement 1, a forecast in 3 and a demand in 4 cannot be checked as the
      nest count can.
  explanation: Only statement 2 can be settled by counting. Statement 3 ==uses the crowded ledges
    to predict a move==. Statements 1 and 4 hand out praise and punishment, and both are therefore
    judgements, although one approves and the other condemns.

- id: q_fact_inference_judgement_0136
  difficulty: medium
  skill: inferred_past
  statements:
  - text: Being entirely free of rust, the iron meteorite fell after the last of the rains.
    category: I
    rationale: The time of the fall is deduced from the lack of rust.
  - text: Breaking it up to sell by the gram would be a sorry end for so rare a visitor.
    category: J
    rationale: “A sorry end” disapproves of the idea.
  - text: The lump pulls a compass needle aside and weighs twice as much as a local rock of the
      same size.
    category: F
    rationale: Both properties can be tested.
  - text: One face looks freshly broken, which means that another piece is lying somewhere in
      these fields.
    category: I
    rationale: A second fragment is deduced from the broken face.
  distractors:
  - text: FJFF
    distractorType: too_strong
    rationale: The fall in statement 1 was not witnessed, and the other piece in 4 has not been
      found.
  - text: IIFF
    distractorType: missed_signal
    rationale: Statement 2 deplores a possible sale, and 4 reasons to a fragment that nobody has
      seen.
  - text: FIFI
    distractorType: missed_signal
    rationale: Statement 1 dates the fall by deduction, and 2 gives an opinion of an outcome instead
      of predicting it.
  explanation: Statement 2 looks to the future, but ==it says that a sale would be regrettable,
    not that it is likely==. Statements 1 and 4 reason from the meteorite’s surface to its date
    and its missing part. Statement 3 lists properties that can be tested.

- id: q_fact_inference_judgement_0137
  difficulty: hard
  skill: inferred_cause
  statements:
  - text: Spurious bursts spoilt 14 per cent of the radio telescope’s recordings last year, all
      of them on weekdays around one o’clock.
    category: F
    rationale: The affected recordings and their times are logged.
  - text: The director’s first guess, noted in the logbook, was that a passing satellite must
      be responsible.
    category: F
    rationale: The logbook records the guess.
  - text: No satellite keeps office hours, so the fault lies with something that the staff switch
      on at lunch.
    category: I
    rationale: The source is deduced from the timing.
  - text: Shielding the canteen’s microwave oven should be enough to clean up next year’s data.
    category: I
    rationale: “Should” predicts the result of a remedy.
  distractors:
  - text: FFJI
    distractorType: wrong_sense
    rationale: “The fault lies with” in statement 3 locates a technical cause and blames nobody.
  - text: JFJI
    distractorType: wrong_sense
    rationale: “Spurious” and “spoilt” in statement 1 describe data, and 3 traces a cause.
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 summarises logs, while 4 predicts the result of a repair not yet made.
  explanation: Several words here sound evaluative but are technical. “Spoilt” in statement 1
    describes data, “fault” in 3 ==names a cause deduced from the timing==, and “should be enough”
    in 4 predicts a result. Statement 2 reports a guess, so it is a fact.

- id: q_fact_inference_judgement_0138
  difficulty: easy
  skill: prediction
  statements:
  - text: At the present rate of silting, the reservoir will lose half its capacity within thirty
      years.
    category: I
    rationale: A future loss is projected from the current rate.
  - text: The silt is the same red as the newly cleared hillsides, so it probably comes from them.
    category: I
    rationale: Its source is deduced from its colour.
  - text: Allowing those slopes to be stripped of trees was a short-sighted and costly blunder.
    category: J
    rationale: “Blunder” condemns the decision.
  - text: Soundings taken in April found the water eleven metres shallower at the dam than when
      it was built.
    category: F
    rationale: The depths were measured.
  distractors:
  - text: FJJI
    distractorType: missed_signal
    rationale: Statement 1 is a projection, 2 traces the silt without blame, and 4 is a measurement.
  - text: FIFF
    distractorType: too_strong
    rationale: The loss in statement 1 lies in the future, and “blunder” in 3 is an opinion.
  - text: IJFI
    distractorType: missed_signal
    rationale: Statement 2 is a deduction, 3 is the condemnation, and 4 reports soundings.
  explanation: Statement 4 gives the silting that ==has been measured==; statement 1 gives the
    silting that is expected. Statement 2 deduces where the silt comes from, and only statement
    3 goes on to say that someone did wrong.

- id: q_fact_inference_judgement_0139
  difficulty: hard
  skill: inferred_present
  statements:
  - text: Residents of the fourteenth floor, some of them over eighty, have put up with more than
      they should have to.
    category: J
    rationale: It says that their hardship is unacceptable.
  - text: The lift’s service log was filled in with one pen at one sitting, to judge from twelve
      identical monthly entries.
    category: I
    rationale: How the log was written is deduced from its uniformity.
  - text: A cable does not fray this far in the three weeks since the last inspection, so that
      inspection missed it.
    category: I
    rationale: An earlier oversight is deduced from the extent of wear.
  - text: The ₹60,000 a year saved by changing contractors was not worth a single night of this.
    category: J
    rationale: It weighs a saving against hardship.
  distractors:
  - text: JIFJ
    distractorType: too_strong
    rationale: The fraying in statement 3 is visible, but what the inspection missed is concluded
      from it.
  - text: JFFJ
    distractorType: too_strong
    rationale: Statements 2 and 3 each describe a past event that is known only through its traces.
  - text: JFIJ
    distractorType: too_strong
    rationale: The entries in statement 2 can be seen, but the single sitting is deduced from
      them.
  explanation: 'Statements 2 and 3 read like an investigator’s findings, and that is what they
    are: ==conclusions about unwitnessed events==, drawn from a log and a cable. Statements 1
    and 4 say what residents should have to bear and what the saving was worth.'

- id: q_fact_inference_judgement_0140
  difficulty: medium
  skill: inferred_past
  statements:
  - text: Faint outlines beneath the mural’s horses show that the painter first intended a line
      of elephants.
    category: I
    rationale: The painter’s intention is deduced from the outlines.
  - text: Unless the roof is sealed, the damp now creeping down the wall will reach the faces
      in two monsoons.
    category: I
    rationale: Future damage is projected from the damp’s advance.
  - text: The restorer of 1970, with his tin of household enamel, did the painting no favours.
    category: J
    rationale: “Did no favours” is understated criticism.
  - text: Cleaning has so far uncovered eleven figures that appear in no earlier photograph of
      the wall.
    category: F
    rationale: The wall and the photographs can be compared.
  distractors:
  - text: JFJF
    distractorType: missed_signal
    rationale: Statement 1 deduces an intention without rating it, and the damage in 2 is still
      to come.
  - text: IFJI
    distractorType: too_strong
    rationale: Statement 2 is a projection, while 4 can be checked against the photographs.
  - text: JIJI
    distractorType: unsupported
    rationale: Statement 1 makes no comment on the painter’s choice, and 4 counts figures already
      uncovered.
  explanation: Statement 1 ==reads a change of mind from faint outlines==, and statement 2 predicts
    where the damp will go. Statement 4 counts what cleaning has exposed. Statement 3 is mildly
    worded, but it finds fault with the earlier restorer.
