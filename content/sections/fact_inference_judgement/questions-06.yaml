- id: q_fact_inference_judgement_0141
  difficulty: easy
  skill: reported_view
  statements:
  - text: Advance bookings are so strong that the theatre company will probably extend the play’s
      run.
    category: I
    rationale: An extension is predicted from the bookings.
  - text: The second act is tedious and would be much improved by losing half an hour.
    category: J
    rationale: “Tedious” is the writer’s opinion.
  - text: The playwright has said in an interview that she considers it her weakest work.
    category: F
    rationale: The interview records her opinion.
  - text: Six actors play all 23 parts, and none of them leaves the stage at any point.
    category: F
    rationale: Anyone in the audience could confirm this.
  distractors:
  - text: IFIJ
    distractorType: missed_signal
    rationale: Statement 2 is the writer’s opinion, 3 reports the playwright’s, and 4 is a description.
  - text: FJIJ
    distractorType: missed_signal
    rationale: Statement 1 is a forecast, while 3 and 4 can be checked in an interview and at
      a performance.
  - text: FFFI
    distractorType: missed_signal
    rationale: Statement 1 predicts, 2 criticises, and 4 describes what happens on stage.
  explanation: Statements 2 and 3 both find fault with the play, but ==the writer holds the first
    opinion and only reports the second==. Statement 4 describes the staging. Statement 1 predicts
    a longer run from the bookings.

- id: q_fact_inference_judgement_0142
  difficulty: medium
  skill: inferred_past
  statements:
  - text: Running out of water at the 30-kilometre mark is a failure for which the marathon’s
      organisers cannot be excused.
    category: J
    rationale: It refuses to excuse the organisers.
  - text: A runner who missed three timing mats and then set a personal best did not cover the
      whole course.
    category: I
    rationale: A short cut is deduced from the timing data.
  - text: With entries up by a third and the road no wider, next year’s start will be more congested
      still.
    category: I
    rationale: Congestion is predicted from the entries.
  - text: The slowest finishers, out in the sun for six hours, are as worthy of applause as the
      winner.
    category: J
    rationale: It says who deserves applause.
  distractors:
  - text: FIFJ
    distractorType: too_strong
    rationale: Statement 1 assigns blame, and 3 describes a start that has not yet taken place.
  - text: FJIJ
    distractorType: missed_signal
    rationale: Statement 1 is the rebuke, whereas 2 deduces a short cut without condemning it.
  - text: JJFJ
    distractorType: missed_signal
    rationale: Statement 2 concludes what the runner did, not whether it was wrong, and 3 is a
      forecast.
  explanation: Statement 2 amounts to an accusation, but ==it claims only that something happened==,
    on the evidence of the timing mats. Statement 3 predicts crowding. Statements 1 and 4 distribute
    blame and praise, so they are the judgements.

- id: q_fact_inference_judgement_0143
  difficulty: hard
  skill: implied_verdict
  statements:
  - text: A club player whose last forty moves all match a computer’s first choice was getting
      help from somewhere.
    category: I
    rationale: Assistance is deduced from the moves.
  - text: Naming a boy of fifteen before hearing his side was beneath the dignity of the chess
      association.
    category: J
    rationale: It reproaches the association.
  - text: Since the evidence is only statistical, he is owed the benefit of the doubt.
    category: J
    rationale: “Is owed” says how he ought to be treated.
  - text: Officials searched him twice during the final round and found no device of any kind.
    category: F
    rationale: The searches were witnessed and recorded.
  distractors:
  - text: IJIF
    distractorType: missed_signal
    rationale: Statement 3 starts with “since”, but concludes with how the boy ought to be treated.
  - text: FJIF
    distractorType: missed_signal
    rationale: Nobody saw the help in statement 1, and 3 claims an entitlement instead of deducing
      an event.
  - text: FJJF
    distractorType: too_strong
    rationale: The matching moves in statement 1 are recorded, but the help is concluded from
      them.
  explanation: Statements 1 and 3 argue from the same evidence. The first concludes ==what happened==,
    an inference; the second concludes what the boy is owed, a judgement. Statement 2 rebukes
    the association, and 4 records two searches.

- id: q_fact_inference_judgement_0144
  difficulty: easy
  skill: checkable_record
  statements:
  - text: The community radio station broadcasts in three languages from a room above a seed shop.
    category: F
    rationale: A visit would confirm this.
  - text: It received more calls about crop pests last year than about all other subjects put
      together.
    category: F
    rationale: The call log would settle the comparison.
  - text: Its morning programme is a model of how to explain science without talking down to people.
    category: J
    rationale: “A model” is the writer’s praise.
  - text: Under its licence, the station must keep advertisements to a few minutes in each hour.
    category: F
    rationale: The condition is written in the licence.
  distractors:
  - text: JIJF
    distractorType: unsupported
    rationale: Statement 1 describes the station and 2 compares logged calls; neither praises
      nor deduces.
  - text: JFIJ
    distractorType: missed_signal
    rationale: Statement 1 is a description, 3 is praise, and the “must” in 4 is the licence’s.
  - text: FIIJ
    distractorType: missed_signal
    rationale: Statement 2 comes from a call log, 3 is a compliment, and 4 reports a licence condition.
  explanation: A visit, a call log and a licence would settle statements 1, 2 and 4. Nothing could
    settle whether a programme is ==“a model” for others to follow==, because that is the writer’s
    approval. Statement 3 is the only judgement.

- id: q_fact_inference_judgement_0145
  difficulty: medium
  skill: inferred_cause
  statements:
  - text: Merging the two village schools lengthened the average pupil’s walk from one kilometre
      to nearly three.
    category: F
    rationale: The distances can be measured.
  - text: Six-year-olds should not be made to cross a highway so that the department can save
      two salaries.
    category: J
    rationale: It objects to the arrangement.
  - text: Girls’ attendance has dropped only in the farther village, so it is the walk that keeps
      them away.
    category: I
    rationale: A cause is deduced from where attendance fell.
  - text: The private school’s new van should find plenty of customers among their parents.
    category: I
    rationale: “Should” predicts demand for the van.
  distractors:
  - text: FFIJ
    distractorType: wrong_sense
    rationale: The “should” in statement 2 objects and the one in 4 predicts, not the other way
      round.
  - text: IFII
    distractorType: missed_signal
    rationale: Statement 1 gives measured distances, and 2 protests at the department’s choice.
  - text: IJIJ
    distractorType: wrong_sense
    rationale: Statement 1 is a measurement, and 4 expects customers for the van without recommending
      it.
  explanation: Both statements 2 and 4 use “should”, but ==only statement 2 says how things ought
    to be==; 4 says how they are likely to be. Statement 3 deduces why girls stay away. Statement
    1 reports a change in distance that anyone could measure.

- id: q_fact_inference_judgement_0146
  difficulty: hard
  skill: inferred_present
  statements:
  - text: An examiner who returned 400 marked scripts in a single day gave most of them no more
      than a glance.
    category: I
    rationale: How the scripts were read is deduced from their number.
  - text: If the rechecked sample is typical, about 9,000 candidates across the state are holding
      the wrong grade.
    category: I
    rationale: A statewide total is estimated from a sample.
  - text: Charging a student ₹500 to correct the board’s own mistake adds insult to injury.
    category: J
    rationale: It condemns the fee.
  - text: Marks went up in 31 of the 200 scripts rechecked, and by enough to turn a fail into
      a pass in six.
    category: F
    rationale: The rechecking results are recorded.
  distractors:
  - text: FIJF
    distractorType: too_strong
    rationale: The 400 scripts in statement 1 were counted, but the glance is concluded from that
      count.
  - text: FIJI
    distractorType: too_strong
    rationale: Statement 1 deduces how the marking was done, whereas 4 gives results already recorded.
  - text: IFJI
    distractorType: too_strong
    rationale: The 9,000 in statement 2 are an estimate, while the 31 and the six in 4 were counted.
  explanation: Statement 4 reports the sample and statement 2 ==extends it to scripts that nobody
    rechecked==. Statement 1 is also an inference, since no one watched the examiner at work.
    Statement 3 passes a verdict on the fee.

- id: q_fact_inference_judgement_0147
  difficulty: easy
  skill: reported_view
  statements:
  - text: Only two of the city’s eleven public hospitals employ a sign-language interpreter on
      their staff.
    category: F
    rationale: Staff lists would confirm this.
  - text: Both interpreters are booked weeks ahead, so many deaf patients probably see doctors
      without one.
    category: I
    rationale: Patients’ experience is deduced from the bookings.
  - text: It is wrong to expect a child to interpret her own mother’s diagnosis.
    category: J
    rationale: “It is wrong” is a moral verdict.
  - text: An association of deaf residents has demanded that every hospital should offer interpreting
      by video.
    category: F
    rationale: The association’s demand is on record.
  distractors:
  - text: FJFI
    distractorType: missed_signal
    rationale: Statement 2 is a deduction, 3 is a moral verdict, and 4 reports a demand.
  - text: JIFI
    distractorType: missed_signal
    rationale: Statement 1 is a count, 3 is the writer’s opinion, and 4 is someone else’s.
  - text: JJJF
    distractorType: unsupported
    rationale: Statement 1 counts interpreters and 2 reasons from their bookings; neither says
      what is right.
  explanation: “Only” in statement 1 adds emphasis, but the claim is still a count. Statement
    2 goes from full diaries to patients who were not observed. Statement 3 is the writer’s verdict,
    while ==the “should” in statement 4 is the association’s==.

- id: q_fact_inference_judgement_0148
  difficulty: hard
  skill: inferred_past
  statements:
  - text: Letters in the Tamil half of the inscription are twice the height of those in the Sanskrit
      half and far less worn.
    category: F
    rationale: Size and wear can be measured on the stone.
  - text: The mason, who cut several Sanskrit letters back to front, was copying a script that
      he could not read.
    category: I
    rationale: His illiteracy in the script is deduced from his errors.
  - text: After nine centuries, the stone has surely earned a better fate than propping up a tea
      stall.
    category: J
    rationale: It deplores the stone’s present use.
  - text: As the tax rules appear in the Tamil half alone, that was the language the villagers
      of the time understood.
    category: I
    rationale: The villagers’ language is concluded from the choice made on the stone.
  distractors:
  - text: JFFI
    distractorType: missed_signal
    rationale: Statement 1 is a measurement, 2 is a deduction about the mason, and 3 is a lament.
  - text: JIFI
    distractorType: missed_signal
    rationale: Statement 1 compares letters without rating them, and “a better fate” in 3 is the
      writer’s regret.
  - text: FFFI
    distractorType: too_strong
    rationale: The mason’s ability in statement 2 is deduced, and 3 deplores a use instead of
      recording one.
  explanation: “Surely” makes statement 3 sound like a deduction, but ==“earned a better fate”
    deplores== the stone’s present use. Statements 2 and 4 reconstruct the past, from reversed
    letters and a choice of language. Statement 1 describes the stone.

- id: q_fact_inference_judgement_0149
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Candidates’ scores jumped in the week that the test went online, so some of them are
      getting help at home.
    category: I
    rationale: Unseen help is deduced from the jump.
  - text: A three-hour unpaid assignment is more than any employer is justified in demanding of
      a first-round applicant.
    category: J
    rationale: It says what employers may fairly demand.
  - text: Recruits who scored highest in the test received no better appraisals after a year than
      those who scraped through.
    category: F
    rationale: Scores and appraisals can be compared on file.
  - text: The firm’s recruitment head still describes the test as the fairest tool that she has.
    category: F
    rationale: Her description can be confirmed.
  distractors:
  - text: IIFJ
    distractorType: missed_signal
    rationale: Statement 2 sets a limit on what is fair, and “fairest” in 4 is the recruitment
      head’s word.
  - text: FIFF
    distractorType: missed_signal
    rationale: The help in statement 1 is deduced, and 2 objects to an assignment instead of concluding
      anything.
  - text: FJFJ
    distractorType: missed_signal
    rationale: Statement 1 goes beyond the scores, and 4 reports an opinion without endorsing
      it.
  explanation: Statement 3 is damaging to the test, but ==it only compares two sets of records==.
    Statement 4 reports a defence of it. Statement 1 deduces cheating from a jump in scores, and
    statement 2 says that a demand is unjustified.

- id: q_fact_inference_judgement_0150
  difficulty: easy
  skill: recommendation
  statements:
  - text: Output from the rooftop panels recovers after every shower, so dust is probably what
      holds it down.
    category: I
    rationale: A cause is deduced from the effect of rain.
  - text: The housing society’s electricity bill was 40 per cent lower this May than last May.
    category: F
    rationale: The two bills can be compared.
  - text: The installer’s brochure predicts that the panels will pay for themselves in six years.
    category: F
    rationale: The prediction is printed in the brochure.
  - text: The society would be foolish not to hire someone to wash them every fortnight.
    category: J
    rationale: “Would be foolish not to” gives advice.
  distractors:
  - text: IJIF
    distractorType: missed_signal
    rationale: Statements 2 and 3 report bills and a brochure, and 4 is a recommendation.
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 proposes a cause, the forecast in 3 is the installer’s, and 4 gives
      advice.
  - text: JJFJ
    distractorType: unsupported
    rationale: Statement 1 explains and 2 compares bills; neither approves of anything.
  explanation: Statement 2 compares bills and statement 3 ==reports a prediction without making
    it==, so both are facts. Statement 1 works out why output falls. Statement 4 is a recommendation,
    although it is phrased without “should”.

- id: q_fact_inference_judgement_0151
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Families in the settlement pay eleven times as much for a litre of tanker water as flat
      owners pay for piped water.
    category: F
    rationale: The two prices can be compared.
  - text: A city that can keep three golf courses green can hardly plead scarcity to people queuing
      with buckets.
    category: J
    rationale: It rejects the city’s excuse as unacceptable.
  - text: Tankers made 700 trips a day in May, when the lake stood at its lowest recorded level.
    category: F
    rationale: Trips and lake levels are both logged.
  - text: The water board forecasts in its annual plan that the shortfall will double by 2035.
    category: F
    rationale: The forecast appears in the plan.
  distractors:
  - text: JIFF
    distractorType: missed_signal
    rationale: Statement 1 states a price gap without calling it unjust; the reproach is in 2.
  - text: FIFI
    distractorType: missed_signal
    rationale: Statement 2 rejects an excuse, and the forecast in 4 is the water board’s.
  - text: JJFI
    distractorType: missed_signal
    rationale: Statement 1 is a comparison of prices, and 4 reports a forecast without making
      one.
  explanation: Statement 1 describes something that many would call unfair, but ==the writer gives
    only the prices==. Statements 3 and 4 also report records. Statement 2 has no obvious word
    of blame, yet it tells the city that its excuse will not do.

- id: q_fact_inference_judgement_0152
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: Tea from the smallest estate in the sale took the top price, although the brokers had
      graded it only as fair.
    category: F
    rationale: The price and the brokers’ grade are recorded.
  - text: Of a record ₹9,000 a kilogram, the ₹12 that reaches the plucker is not a share anyone
      can be proud of.
    category: J
    rationale: It calls the plucker’s share shameful.
  - text: Two buyers who never bid against each other in thirty sales have come to some understanding.
    category: I
    rationale: A secret agreement is deduced from their bidding.
  - text: Sealed electronic bids are therefore the way for the auction house to go.
    category: J
    rationale: It recommends a method of bidding.
  distractors:
  - text: FFIJ
    distractorType: too_narrow
    rationale: The sums in statement 2 can be checked, but its claim is that the share is shameful.
  - text: IJIJ
    distractorType: unsupported
    rationale: Statement 1 reports a price and a grade, and offers no explanation of the mismatch.
  - text: IFFJ
    distractorType: missed_signal
    rationale: Statement 1 is a record, 2 is a reproach, and the understanding in 3 is only deduced.
  explanation: “Therefore” in statement 4 introduces advice, and the figures in 2 introduce a
    reproach. The inference is statement 3, which has no signal word but ==concludes that a hidden
    agreement exists==. In statement 1, “fair” is the brokers’ grade.

- id: q_fact_inference_judgement_0153
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: The village seed bank holds 212 varieties of rice, each in a labelled clay pot.
    category: F
    rationale: The pots can be counted.
  - text: Requests for salt-tolerant seed have trebled, which suggests that sea water is reaching
      more fields.
    category: I
    rationale: Spreading salinity is deduced from the requests.
  - text: Borrowers must return twice the quantity that they take, according to the rules painted
      on the door.
    category: F
    rationale: The rule is there to be read.
  - text: Saving these varieties is among the most valuable things that the village has ever done.
    category: J
    rationale: “Most valuable” is the writer’s praise.
  distractors:
  - text: FFJI
    distractorType: missed_signal
    rationale: Statement 2 interprets the requests, 3 quotes a rule, and 4 is praise.
  - text: IIJF
    distractorType: missed_signal
    rationale: Statement 1 is a count, the “must” in 3 is the seed bank’s, and 4 is an opinion.
  - text: IFFF
    distractorType: missed_signal
    rationale: Statement 1 can be counted, whereas 2 reasons to a cause and 4 passes a verdict.
  explanation: Statements 1 and 3 can be checked by visiting the seed bank. Statement 2 ==uses
    requests for seed as a clue to the state of the fields==, which is an inference. Statement
    4 gives the writer’s estimate of the project’s worth.

- id: q_fact_inference_judgement_0154
  difficulty: medium
  skill: recommendation
  statements:
  - text: Fifty people in a bus have a better claim to the road than one person in a car.
    category: J
    rationale: It ranks claims by the writer’s sense of fairness.
  - text: Buses covered the route eleven minutes faster in the month after the lane was painted
      than in the month before.
    category: F
    rationale: Both journey times were recorded.
  - text: The lane, having proved itself, is not something that the council should give up to
      please a few shopkeepers.
    category: J
    rationale: It advises the council to keep the lane.
  - text: Side streets have grown noisier at rush hour, so some drivers are now cutting through
      them to avoid the main road.
    category: I
    rationale: Drivers’ routes and motives are deduced from the noise.
  distractors:
  - text: FJJI
    distractorType: missed_signal
    rationale: Statement 1 asserts a claim of fairness, while 2 compares times without applauding
      them.
  - text: FFII
    distractorType: missed_signal
    rationale: The numbers in statement 1 illustrate a principle, and 3 advises the council.
  - text: JJII
    distractorType: missed_signal
    rationale: Statement 2 gives recorded times, and 3 recommends a course instead of predicting
      one.
  explanation: Statement 2 gives ==before-and-after times and claims nothing more==, so it is
    a fact. Statements 1 and 3 take the side of the buses. Statement 4 deduces a change in drivers’
    routes from noise in the side streets.

- id: q_fact_inference_judgement_0155
  difficulty: hard
  skill: quoted_rule
  statements:
  - text: Nine days is an unreasonable time for a container of ripe mangoes to wait for one signature.
    category: J
    rationale: “Unreasonable” is the writer’s verdict on the delay.
  - text: Containers inspected by hand spent four times as long in the port as those that went
      through the scanner.
    category: F
    rationale: Port records give both durations.
  - text: Exporters who were charged storage for the port’s own delay have been doubly wronged.
    category: J
    rationale: “Wronged” takes the exporters’ side.
  - text: Any consignment likely to perish is to be cleared first, under a standing order that
      the port issued in 2018.
    category: F
    rationale: It reports the content of a standing order.
  distractors:
  - text: IFJI
    distractorType: missed_signal
    rationale: Statement 1 calls a wait unreasonable, and “likely” in 4 is part of a quoted order.
  - text: IFJF
    distractorType: missed_signal
    rationale: Statement 1 draws no conclusion about the unknown; it objects to a known delay.
  - text: JFJI
    distractorType: missed_signal
    rationale: Statement 4 contains “likely” and “is to be”, but both belong to the port’s standing
      order.
  explanation: 'Statement 4 seems both to predict and to prescribe, but it does neither: ==it
    reports a dated order==. Statement 2 compares recorded times. Statements 1 and 3 call a delay
    unreasonable and a charge wrong, so both are judgements.'

- id: q_fact_inference_judgement_0156
  difficulty: easy
  skill: reported_view
  statements:
  - text: In laboratory tests, the generic tablet dissolved at the same rate as the branded one.
    category: F
    rationale: The test result is recorded.
  - text: Doctors who prescribe only the dearest brand are failing their poorer patients.
    category: J
    rationale: “Failing” blames the doctors.
  - text: Many customers told the survey that cheap medicines must be of lower quality.
    category: F
    rationale: It reports what customers said.
  - text: With the patent expiring in June, the price of the branded tablet is likely to fall.
    category: I
    rationale: A price fall is predicted from the expiry.
  distractors:
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 is a test result, 2 is blame, 3 reports customers’ beliefs, and 4 is
      a forecast.
  - text: JJII
    distractorType: missed_signal
    rationale: Statement 1 gives a measurement, and the reasoning in 3 is the customers’.
  - text: FFFJ
    distractorType: missed_signal
    rationale: Statement 2 reproaches doctors, while 4 predicts a price without welcoming it.
  explanation: The customers in statement 3 are making an inference, and perhaps a poor one, but
    ==the writer only records that they made it==. Statement 1 is a test result, 2 blames doctors,
    and 4 predicts a fall in price.

- id: q_fact_inference_judgement_0157
  difficulty: hard
  skill: inferred_present
  statements:
  - text: Chemists in the town sell five times as many antibiotic strips as its doctors prescribe,
      so most go out without a prescription.
    category: I
    rationale: Unrecorded sales practice is deduced from two totals.
  - text: A labourer who buys two tablets instead of losing a day’s wage at the clinic is not
      the one to blame.
    category: J
    rationale: It clears the labourer of blame.
  - text: For so many patients to be carrying resistant bacteria on the day of admission, those
      strains must be circulating in their homes.
    category: I
    rationale: Spread at home is deduced from what patients bring to hospital.
  - text: The place to begin, accordingly, is with the wholesalers and not with their smallest
      customers.
    category: J
    rationale: It recommends where action should start.
  distractors:
  - text: FIFJ
    distractorType: too_strong
    rationale: Statements 1 and 3 go beyond their data, and 2 decides who is to blame.
  - text: FIIJ
    distractorType: missed_signal
    rationale: Statement 1 deduces how the strips are sold, and 2 excuses the buyer instead of
      explaining him.
  - text: IIFJ
    distractorType: missed_signal
    rationale: Statement 2 is a verdict on blame, and 3 reasons from hospital patients to their
      homes.
  explanation: Statements 1 and 3 start from sales figures and hospital tests, but each ==stretches
    a record to cover something unrecorded==. Statement 2 excuses the labourer, and “accordingly”
    in statement 4 leads to a recommendation, so both are judgements.

- id: q_fact_inference_judgement_0158
  difficulty: medium
  skill: verdict_with_figures
  statements:
  - text: Cameras at the junction issued 8,000 fines in their first month, and 3,000 in their
      sixth.
    category: F
    rationale: Both totals are recorded.
  - text: The same ₹2,000 penalty for a delivery rider and a company director is an unjust kind
      of equality.
    category: J
    rationale: “Unjust” is the writer’s verdict.
  - text: Money raised from careless drivers belongs in safer crossings, not in the general budget.
    category: J
    rationale: It says how the money ought to be spent.
  - text: The police commissioner credits the cameras with saving eleven lives, in a report published
      last week.
    category: F
    rationale: The commissioner’s claim is in the report.
  distractors:
  - text: IFJF
    distractorType: missed_signal
    rationale: Statement 1 gives two totals without explaining the fall, and 2 calls a penalty
      unjust.
  - text: FFIF
    distractorType: too_narrow
    rationale: The amount in statement 2 is there to be criticised, and “belongs” in 3 recommends.
  - text: IJIF
    distractorType: missed_signal
    rationale: Statement 1 draws nothing from its figures, and 3 says where money should go, not
      where it will.
  explanation: Statement 1 leaves you to explain the fall in fines, and statement 4 leaves the
    explaining to the commissioner; both are facts. Statement 2 calls a penalty unjust. In statement
    3, ==“belongs in” means “ought to be spent on”==.

- id: q_fact_inference_judgement_0159
  difficulty: easy
  skill: quoted_rule
  statements:
  - text: Surveyors counted 1,140 street vendors in the market area, of whom 380 held licences.
    category: F
    rationale: The survey recorded both numbers.
  - text: The by-laws say that a vendor must leave two metres of pavement clear for pedestrians.
    category: F
    rationale: The by-laws can be read.
  - text: Few customers pass the new vending zone, so most stallholders will probably drift back
      to the station.
    category: I
    rationale: A return is predicted from the lack of customers.
  - text: Shopkeepers have written to the mayor describing the stalls as an eyesore and a menace.
    category: F
    rationale: Their letter can be produced.
  distractors:
  - text: FIJJ
    distractorType: missed_signal
    rationale: Statements 2 and 4 report a by-law and a letter, and 3 is a forecast with no verdict.
  - text: JFJI
    distractorType: missed_signal
    rationale: Statement 1 is a count, 3 predicts a move, and 4 passes on the shopkeepers’ view.
  - text: JIIF
    distractorType: unsupported
    rationale: Statements 1 and 2 give a count and a rule, with no opinion or conclusion attached.
  explanation: A survey, a by-law and a letter supply statements 1, 2 and 4, so all are facts,
    however rude the shopkeepers may be. Statement 3 ==predicts the vendors’ next move== from
    the lack of passing trade and is the only inference.

- id: q_fact_inference_judgement_0160
  difficulty: medium
  skill: inferred_cause
  statements:
  - text: Colouring children’s food with a dye made for leather is about as low as a trader can
      sink.
    category: J
    rationale: It expresses the writer’s contempt.
  - text: Whole turmeric from the same farms tested clean, so the dye is going in at the grinding
      mills.
    category: I
    rationale: The point of adulteration is deduced by elimination.
  - text: Powder that sells for less than the root it is ground from has something else mixed
      into it.
    category: I
    rationale: Adulteration is deduced from the price.
  - text: Inspectors found the dye in 14 of the 60 loose samples and in none of the sealed packets.
    category: F
    rationale: The test results are recorded.
  distractors:
  - text: JFFF
    distractorType: too_strong
    rationale: Nobody saw the dye added in statement 2 or tested the cheap powder in 3.
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 1 is contempt, 3 reasons from a price, and 4 reports test results without
      comment.
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 1 condemns, 2 deduces where the dye enters, and 4 simply counts samples.
  explanation: Only statement 4 reports what was found. Statements 2 and 3 are just as confident,
    but they ==reason from clean roots and low prices== to things nobody observed. Statement 1
    says what the writer thinks of the traders.
