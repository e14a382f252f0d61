- id: c_qualifiers_001
  front: Some
  back: >-
    At least one, and possibly all. In logic, “some are” does not imply “some are not”. It does
    reverse: if some A are B, some B are A.
  example: >-
    ==Some== of the eggs are cracked. For all we know, every one of them is.

- id: c_qualifiers_002
  front: Most
  back: >-
    More than half, and in logic possibly all. It does not reverse: “most A are B” does not show
    that most B are A.
  example: >-
    ==Most== vets own a pet, but only a tiny share of pet owners are vets.

- id: c_qualifiers_003
  front: All
  back: >-
    Every one, with no exception. A single counterexample makes it false. “All A are B” does not
    tell you that all B are A.
  example: >-
    ==All== the finalists are from Kochi, though many players from Kochi missed the final.

- id: c_qualifiers_004
  front: Only
  back: >-
    “Only A are B” means that every B is an A. It shuts everyone else out, without promising that
    every A is a B.
  example: >-
    ==Only== members may borrow books, but a member with unpaid fines may still be refused.

- id: c_qualifiers_005
  front: None
  back: >-
    Not even one. It works in both directions: if none of the A are B, none of the B are A. One
    shared case disproves it.
  example: >-
    ==None== of the night buses is electric, so no electric bus is a night bus.

- id: c_qualifiers_006
  front: Not all
  back: >-
    At least one is not. It is the exact denial of *all*, and in logic it leaves open the
    possibility that none are.
  example: >-
    ==Not all== the wells are safe. Whether any of them is safe remains to be tested.

- id: c_qualifiers_007
  front: Few
  back: >-
    Not many, with the stress on how small the number is. It points towards a negative conclusion;
    “few agreed” comes close to “hardly anyone agreed”.
  example: >-
    ==Few== residents came to the meeting, so no vote could be taken.

- id: c_qualifiers_008
  front: A few
  back: >-
    A small number, with the stress on there being some. It guarantees more than none and, unlike
    *few*, points in a positive direction.
  example: >-
    ==A few== residents came to the meeting, so the work could begin.

- id: c_qualifiers_009
  front: Many
  back: >-
    A large but unstated number. It guarantees *some* but not *most*: many can be a tiny share of a
    big group.
  example: >-
    ==Many== passengers complained: about four hundred of the two lakh who travelled.

- id: c_qualifiers_010
  front: May
  back: >-
    Marks possibility, or else permission. As a possibility it is easy to support and proves little:
    it does not say that the thing will happen, or even that it is likely.
  example: >-
    The additive ==may== cause headaches, though no study has yet shown that it does.

- id: c_qualifiers_011
  front: Must
  back: >-
    Marks certainty, or else obligation. An option *must be true* only when no situation that fits
    the passage could make it false.
  example: >-
    Thirteen people are in the room, so at least two ==must== share a birth month.

- id: c_qualifiers_012
  front: Always
  back: >-
    On every occasion. One exception refutes it, so its denial is *not always*, which is much weaker
    than *never*.
  example: >-
    He claimed that the 8.10 is ==always== late. One punctual morning proved him wrong.

- id: c_qualifiers_013
  front: Never
  back: >-
    On no occasion. Check the period covered: “has never happened” reports the past and does not
    establish that it cannot happen.
  example: >-
    The river has ==never== reached the market, but that is no guarantee for this monsoon.

- id: c_qualifiers_014
  front: Usually
  back: >-
    More often than not. It survives exceptions, so one contrary case does not refute it, and it
    cannot guarantee any particular case.
  example: >-
    The clinic is ==usually== quiet after lunch, though today the queue reached the gate.

- id: c_qualifiers_015
  front: Not necessarily
  back: >-
    Says that something does not have to be so. It denies a guarantee, without claiming that the
    thing is false or even unlikely.
  example: >-
    A dearer phone is ==not necessarily== a better one.

- id: c_qualifiers_016
  front: At least
  back: >-
    Sets a minimum and includes it. The true figure may be far higher. Its denial is *fewer than* or
    *less than* that figure.
  example: >-
    Applicants need ==at least== two years’ experience, so exactly two will do, and so will ten.

- id: c_qualifiers_017
  front: At most
  back: >-
    Sets a maximum and includes it. It gives no minimum, so the true figure could be zero.
  example: >-
    ==At most== three candidates will be hired, and the panel may reject them all.

- id: c_qualifiers_018
  front: Likely
  back: >-
    More probable than not, but short of certain. Evidence that something is likely cannot support
    an option saying that it definitely will happen.
  example: >-
    The launch is ==likely== to be delayed, although the team could still finish in time.

- id: c_qualifiers_019
  front: More likely
  back: >-
    Compares two chances without saying that either is high. Something can be many times more likely
    and still be very rare.
  example: >-
    The older model is three times ==more likely== to fail: three units in ten thousand, against
    one.

- id: c_qualifiers_020
  front: Often
  back: >-
    On many occasions. It sets no proportion, so it does not amount to *usually*: a thing can happen
    often and still not happen most of the time.
  example: >-
    Flights here are ==often== delayed by fog, yet nine in ten leave on time.

- id: c_qualifiers_021
  front: Sometimes
  back: >-
    On at least one occasion, as logic questions use it. It is the exact denial of *never*, and says
    nothing about how frequently.
  example: >-
    If the alarm ==sometimes== rings without a fire, its ringing cannot prove that there is one.

- id: c_qualifiers_022
  front: The only
  back: >-
    Runs the opposite way from plain *only*. “The only A are B” means that all A are B, whereas
    “Only A are B” means that all B are A.
  example: >-
    ==The only== vehicles allowed inside are ambulances, so any vehicle allowed inside is an
    ambulance.

- id: c_qualifiers_023
  front: Any
  back: >-
    In a rule, means every one, whichever you pick. It is as strong as *all*. In a question or after
    *if*, it often means *at least one*.
  example: >-
    ==Any== bag over fifteen kilograms is charged extra, whoever owns it.

- id: c_qualifiers_024
  front: Some … not
  back: >-
    At least one is not. Unlike plain *some*, it cannot be reversed: “some A are not B” does not
    show that some B are not A.
  example: >-
    ==Some doctors are not== surgeons. It does not follow that some surgeons are not doctors.

- id: c_qualifiers_025
  front: Only a few
  back: >-
    A small number are, and the rest are not. In syllogism questions it gives you two facts: some
    are, and some are not.
  example: >-
    ==Only a few== of the rooms face the sea, so some do and some do not.

- id: c_qualifiers_026
  front: Can
  back: >-
    Says that something is possible or within someone’s ability. A single real case proves it; it
    does not show that the thing is typical.
  example: >-
    A seed ==can== sprout after centuries, though most lose that power far sooner.

- id: c_qualifiers_027
  front: Cannot
  back: >-
    Rules something out completely. It is as strong as *must*, and needs far more support than *does
    not* or *has not yet*.
  example: >-
    A number that ends in seven ==cannot== be the square of a whole number.

- id: c_qualifiers_028
  front: Should
  back: >-
    Usually makes a recommendation. Facts alone do not establish it: the argument also needs a goal
    or value, which is often left unstated.
  example: >-
    “The bypass would save ten minutes, so we ==should== build it” assumes that the saving is worth
    the cost.

- id: c_qualifiers_029
  front: Need not
  back: >-
    Says that something is not required. It leaves you free to do it, whereas *must not* forbids it.
  example: >-
    Candidates ==need not== bring a pen, but those who prefer their own may use it.

- id: c_qualifiers_030
  front: Tends to
  back: >-
    Describes a general pattern that allows exceptions. To weaken it you need evidence about the
    pattern; one odd case is not enough.
  example: >-
    Rent ==tends to== fall with distance from the station, though one far-off lane is the dearest in
    town.

- id: c_qualifiers_031
  front: Rarely
  back: >-
    Not often. It is close to a negative but stops short of *never*, so an option that rules the
    event out goes too far.
  example: >-
    The snow leopard is ==rarely== seen, but herders do glimpse one now and then.

- id: c_qualifiers_032
  front: Almost all
  back: >-
    Very nearly every one. It is stronger than *most*, but it cannot guarantee anything about a
    particular member of the group.
  example: >-
    ==Almost all== the manuscripts have been scanned; the one you want could be among the rest.

- id: c_qualifiers_033
  front: Suggests
  back: >-
    Says that evidence points towards a claim without settling it. An option that swaps in *proves*
    or *establishes* has changed the writer’s position.
  example: >-
    The pollen in the mud ==suggests== that the valley was once forested.

- id: c_qualifiers_034
  front: Proves
  back: >-
    Claims that the evidence leaves no other possibility. That makes an argument easy to attack: one
    credible alternative shows that it has overreached.
  example: >-
    He says the muddy boots ==prove== that she was in the orchard, but the lane is muddy too.

- id: c_qualifiers_035
  front: On average
  back: >-
    Describes a group’s total shared out evenly. It need not describe any one member, and a few
    extreme values can pull it far from the typical case.
  example: >-
    The five partners earn ₹20 lakh ==on average==: one gets ₹80 lakh, and the others ₹5 lakh each.

- id: c_qualifiers_036
  front: Up to
  back: >-
    Gives a ceiling and nothing else. It draws your eye to the best case, while most cases may be
    far below it.
  example: >-
    The sale offers ==up to== 70 per cent off, but only the socks are reduced that much.

- id: c_qualifiers_037
  front: A majority
  back: >-
    More than half of a stated group. Two majorities of the same group must overlap; majorities of
    different groups need not.
  example: >-
    ==A majority== of the class sings, and more than half of it dances, so at least one student does
    both.

- id: c_qualifiers_038
  front: The largest share
  back: >-
    More than any other single share. When there are three or more shares, it can be well under
    half, so do not read it as *most*.
  example: >-
    With 28 per cent of sales, the brand has ==the largest share==, though most sales go to its
    rivals.

- id: c_qualifiers_039
  front: Several
  back: >-
    More than two, but not a great many. It gives a rough count and no proportion, so it cannot
    support a claim about most of a group.
  example: >-
    ==Several== bolts were loose, but the report does not say how many were checked.

- id: c_qualifiers_040
  front: Little
  back: >-
    Hardly any of something uncountable. Like *few*, it works as a negative and leads the sentence
    towards a shortage or a failure.
  example: >-
    There is ==little== evidence for the theory, so researchers have largely dropped it.

- id: c_qualifiers_041
  front: A little
  back: >-
    A small amount, with the stress on there being some. The article turns the negative *little*
    into something mildly positive.
  example: >-
    We have ==a little== time left, so let us check the figures again.

- id: c_qualifiers_042
  front: Quite a few
  back: >-
    A fairly large number. Despite appearances it is close to *many*, and like *many* it does not
    promise a majority.
  example: >-
    ==Quite a few== guests stayed on, so the kitchen had to cook more rice.

- id: c_qualifiers_043
  front: Either … or
  back: >-
    At least one of the two. Ruling out one establishes the other, but confirming one does not rule
    out the other unless the context forbids both.
  example: >-
    Applicants must know ==either Tamil or Telugu==; those who know both are welcome.

- id: c_qualifiers_044
  front: Neither … nor
  back: >-
    Denies both things at once. It is the exact denial of “one or the other”, and is stronger than
    *not both*.
  example: >-
    The parcel is ==neither at the depot nor== on the van, so both places can be crossed off.

- id: c_qualifiers_045
  front: Not both
  back: >-
    At most one of the two. If one holds, the other does not; but if one fails, the other may fail
    as well.
  example: >-
    You may take the bonus or the extra leave, but ==not both==. You are also free to take neither.

- id: c_qualifiers_046
  front: Primarily
  back: >-
    Names the main cause, purpose or part while allowing others. Showing that a second, smaller
    factor exists does not contradict it.
  example: >-
    The town depends ==primarily== on fishing, though tourism brings in something too.

- id: c_qualifiers_047
  front: Solely
  back: >-
    With nothing else involved. It is far stronger than *primarily*: one other contributing factor
    makes the claim false.
  example: >-
    Places are awarded ==solely== on the written test, so the interview counts for nothing.

- id: c_qualifiers_048
  front: Partly
  back: >-
    To some extent. It commits the writer to a real contribution, but does not say that it is the
    largest one.
  example: >-
    The delay was ==partly== due to rain; a shortage of cement may have mattered more.

- id: c_qualifiers_049
  front: Hardly
  back: >-
    Almost not, or, as an understatement, not at all. It is a negative without a *not*, and easy to
    miss when you read quickly.
  example: >-
    The new timetable has ==hardly== changed the length of the journey.

- id: c_qualifiers_050
  front: Virtually
  back: >-
    Very nearly, or for practical purposes. It is a strong claim that leaves a narrow opening, so a
    rare exception does not refute it.
  example: >-
    The coating is ==virtually== scratch-proof, though a diamond will mark it.

- id: c_qualifiers_051
  front: Relatively
  back: >-
    In comparison with something else. Find the standard: a relatively cheap thing may still be
    expensive.
  example: >-
    At ₹2 crore, the flat is ==relatively== cheap for that street.

- id: c_qualifiers_052
  front: Apparently
  back: >-
    Judging by appearances or reports. The writer stops short of vouching for the claim, and may be
    about to overturn it.
  example: >-
    The ==apparently== lifeless pond turned out to be full of larvae.

- id: c_qualifiers_053
  front: Allegedly
  back: >-
    According to a claim that has not been proved. You may infer that someone has made the
    accusation, but not that it is true or false.
  example: >-
    The supplier ==allegedly== altered the expiry dates; an inquiry begins next week.

- id: c_qualifiers_054
  front: Ostensibly
  back: >-
    According to the stated or outward reason. It hints that the real reason is different, so expect
    the writer to reveal another.
  example: >-
    He dropped in ==ostensibly== to return a book, but really to ask about the vacancy.

- id: c_qualifiers_055
  front: Arguably
  back: >-
    Says that a reasonable case can be made. The writer leans towards the claim while admitting
    dispute; it signals a judgement rather than a fact.
  example: >-
    She is ==arguably== the best goalkeeper the club has had.

- id: c_qualifiers_056
  front: Clearly
  back: >-
    Shows that the writer is confident, and often flags a conclusion. It adds no evidence, so test
    the step as strictly as any other.
  example: >-
    “Two customers asked for it, so there is ==clearly== a huge market.”

- id: c_qualifiers_057
  front: Unlikely
  back: >-
    Having a low chance, which is different from having none. An unlikely event can occur without
    showing that the estimate was wrong.
  example: >-
    Two sixes in one throw of two dice are ==unlikely==, yet players do roll them.

- id: c_qualifiers_058
  front: One of the
  back: >-
    Places something in a group without ranking it first. “One of the causes” or “one of the best”
    cannot support *the* cause or *the* best.
  example: >-
    Poor drainage is ==one of the== reasons the road keeps breaking up.

- id: c_qualifiers_059
  front: All but
  back: >-
    Before a noun or number, means *all except*. Before an adjective or verb, means *almost*. It
    does not mean *anything but*.
  example: >-
    The craft has ==all but== vanished; just two workshops remain.

- id: c_qualifiers_060
  front: By no means
  back: >-
    Not at all: an emphatic denial of the word that follows. Deny only that word, since “by no means
    certain” still allows *possible*.
  example: >-
    Victory is ==by no means== assured, although the team has started well.

- id: c_qualifiers_061
  front: Not uncommon
  back: >-
    Fairly frequent. The double negative makes a deliberately modest claim, so do not raise it to
    *usual* or lower it to *rare*.
  example: >-
    It is ==not uncommon== for a first novel to be rejected a dozen times.

- id: c_qualifiers_062
  front: No longer
  back: >-
    Was true once and is not now. It commits the writer to both facts, so the earlier state is a
    safe inference.
  example: >-
    The mill ==no longer== runs at night, which tells us that it once did.

- id: c_qualifiers_063
  front: So far
  back: >-
    Limits a claim to the time up to now. A conclusion about the future needs the further assumption
    that conditions will hold.
  example: >-
    ==So far==, no side effects have been reported, but the trial is only a week old.

- id: c_qualifiers_064
  front: Increasingly
  back: >-
    More than before. It gives the direction of a change and not the level reached, so the thing may
    still be uncommon.
  example: >-
    Buyers are ==increasingly== choosing the electric version: four per cent this year, up from two.

- id: c_qualifiers_065
  front: Other things being equal
  back: >-
    Claims an effect only when the remaining factors are held constant. A case in which something
    else also changed does not refute it.
  example: >-
    ==Other things being equal==, a lighter car uses less fuel.

- id: c_qualifiers_066
  front: In principle
  back: >-
    In theory, or as a general idea. It leaves open whether the thing can be done in practice, and a
    practical obstacle often comes next.
  example: >-
    ==In principle==, all the packaging can be recycled, but no local plant accepts it.
